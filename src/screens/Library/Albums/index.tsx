import { useSafeAreaFrame } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { Screen } from '@/components/screen/Screen';
import { ALBUM_SORTS } from '@/domain/browse/listOptions';
import { t } from '@/i18n';
import { selectAlbumList } from '@/store/browse/selectors';
import { listOptionsChanged } from '@/store/browse/slice';
import { useAppDispatch } from '@/store/hooks';
import { PAGE_MARGIN } from '@/theme';
import { TabContent } from '../components/TabContent';
import { getIndexGutter, TabList } from '../components/TabList';
import { TabTitleBar } from '../components/TabTitleBar';
import { useTabResults } from '../hooks/useTabResults';
import { AlbumCard } from './AlbumCard';

const COLUMN_COUNT = 2;
const COLUMN_GAP = 14;

const Cell = styled.View<{ $isFirstColumn: boolean }>`
    padding: 10px 0 6px ${({ $isFirstColumn }) => ($isFirstColumn ? PAGE_MARGIN : COLUMN_GAP / 2)}px;
`;

export function AlbumsTab() {
    const dispatch = useAppDispatch();
    const results = useTabResults(selectAlbumList);
    const sort = results.options.albumSort;
    const listWidth = useSafeAreaFrame().width - getIndexGutter(results.items.length, sort === 'title');
    const cardWidth = (listWidth - 2 * PAGE_MARGIN - COLUMN_GAP) / COLUMN_COUNT;

    return (
        <Screen>
            <TabTitleBar
                title={t('browse.tabs.Albums')}
                results={results}
                sorts={ALBUM_SORTS}
                sort={sort}
                onSortChange={(albumSort) => dispatch(listOptionsChanged({ albumSort }))}
            />
            <TabContent results={results} searchPlaceholder={t('browse.search.albums')}>
                <TabList
                    data={results.items}
                    listKey={results.listKey}
                    isAlphabetical={sort === 'title'}
                    numColumns={COLUMN_COUNT}
                    renderItem={({ item, index }) => (
                        <Cell $isFirstColumn={index % COLUMN_COUNT === 0}>
                            <AlbumCard album={item} width={cardWidth} />
                        </Cell>
                    )}
                />
            </TabContent>
        </Screen>
    );
}

import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useRef } from 'react';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { EmptyState } from '@/components/status/EmptyState';
import { filterByQuery } from '@/domain/search/search';
import type { Track } from '@/domain/tracks/track';
import { t } from '@/i18n';
import { TAB_LIST_PROPS } from '@/screens/Library/tabListProps';
import { useAppDispatch } from '@/store/hooks';
import { playTracks } from '@/store/queue/thunks';
import type { UnreadableFile } from '@/store/unreadableFiles/slice';
import { FileRow } from './FileRow';
import { UnreadableFileRow, UnreadableFilesHeader } from './UnreadableFileRow';

interface FileListProps {
    tracks: readonly Track[];
    unreadableFiles: readonly UnreadableFile[];
    query: string;
}

/** New files arrive at the top, and must not be hidden above the rows that were visible. */
const SHOW_INSERTED_ROWS = { disabled: true };

/** The error rows, then the tracks. With a `query`, only the tracks that match it. */
export function FileList({ tracks, unreadableFiles, query }: FileListProps) {
    const dispatch = useAppDispatch();
    const openRow = useRef<SwipeableMethods | null>(null);
    const matchingTracks = useMemo(() => filterByQuery(tracks, query), [tracks, query]);
    const items = useMemo(
        () => (query === '' ? [...unreadableFiles, ...matchingTracks] : matchingTracks),
        [query, unreadableFiles, matchingTracks],
    );
    const errorRowCount = items.length - matchingTracks.length;

    function setOpenRow(row: SwipeableMethods | null) {
        if (openRow.current !== row) {
            openRow.current?.close();
            openRow.current = row;
        }
    }

    function playFromIndex(startIndex: number) {
        setOpenRow(null);
        dispatch(playTracks(matchingTracks, { sourceName: t('files.title'), startIndex }));
    }

    if (query !== '' && items.length === 0) {
        const message = t('files.noResults.message', { query });
        return <EmptyState icon={SearchX} title={t('files.noResults.title')} message={message} />;
    }
    return (
        <FlashList<Track | UnreadableFile>
            {...TAB_LIST_PROPS}
            data={items}
            keyExtractor={(item) => ('refusal' in item ? `error:${item.name}` : item.id)}
            getItemType={(item) => ('refusal' in item ? 'error' : 'track')}
            maintainVisibleContentPosition={SHOW_INSERTED_ROWS}
            onScrollBeginDrag={() => setOpenRow(null)}
            ListHeaderComponent={errorRowCount > 1 ? UnreadableFilesHeader : null}
            renderItem={({ item, index }) =>
                'refusal' in item ? (
                    <UnreadableFileRow file={item} />
                ) : (
                    <FileRow
                        track={item}
                        onPress={() => playFromIndex(index - errorRowCount)}
                        setOpenRow={setOpenRow}
                    />
                )
            }
        />
    );
}

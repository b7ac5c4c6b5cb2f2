import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Shuffle from 'lucide-react-native/icons/shuffle';
import Zap from 'lucide-react-native/icons/zap';
import { IconButton } from '@/components/buttons/IconButton';
import { LargeTitleBar } from '@/components/screen/LargeTitleBar';
import type { SheetAction } from '@/components/sheets/ActionSheet';
import { ChoiceSheet } from '@/components/sheets/ChoiceSheet';
import { MenuButton } from '@/components/sheets/MenuButton';
import { useOpenSheet } from '@/components/sheets/SheetProvider';
import { filterBySource } from '@/domain/browse/arrangeLists';
import type { AlbumSort, ArtistSort, SongSort } from '@/domain/browse/listOptions';
import { t } from '@/i18n';
import { useStartQuickRate } from '@/screens/QuickRate/useStartQuickRate';
import { selectSourceFilter } from '@/store/browse/selectors';
import { selectIndexedSongs } from '@/store/browseIndex/selectors';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { playTracks } from '@/store/queue/thunks';
import { useSourceSheet } from '../hooks/useSourceSheet';
import type { TabResults } from '../hooks/useTabResults';
import { UpdateListButton } from './UpdateListButton';

interface TabTitleBarProps<Sort> {
    title: string;
    results: TabResults<unknown>;
    isFilteredByRating?: boolean;
    sorts: readonly Sort[];
    sort: Sort;
    onSortChange: (sort: Sort) => void;
    extraActions?: SheetAction[];
}

function useLibraryActions(): SheetAction[] {
    const dispatch = useAppDispatch();
    const startQuickRate = useStartQuickRate();
    const openSourceSheet = useSourceSheet();
    const songs = useAppSelector(selectIndexedSongs);
    const source = useAppSelector(selectSourceFilter);
    const listSongs = () => filterBySource(songs, source);
    return [
        {
            icon: Zap,
            title: t('quickRate.title'),
            caption: t('browse.actions.quickRateCaption'),
            onPress: () => startQuickRate(listSongs()),
        },
        {
            icon: Shuffle,
            title: t('browse.actions.shuffleAll'),
            onPress: () =>
                dispatch(playTracks(listSongs(), { sourceName: t('player.allMusic'), shuffle: true })),
        },
        {
            icon: ListFilter,
            title: t('browse.filters.sourceTitle'),
            value: t(`browse.filters.source.${source}`),
            onPress: openSourceSheet,
        },
    ];
}

/** The title bar of Songs, Albums and Artists. Without any music it has no actions. */
export function TabTitleBar<Sort extends SongSort | AlbumSort | ArtistSort>({
    title,
    results,
    isFilteredByRating = false,
    sorts,
    sort,
    onSortChange,
    extraActions = [],
}: TabTitleBarProps<Sort>) {
    const openSheet = useOpenSheet();
    const libraryActions = useLibraryActions();
    const hasSongs = useAppSelector(selectIndexedSongs).length > 0;
    const dependsOnRatings = isFilteredByRating || sort === 'rating';
    const isOutdated = useAppSelector(
        (state) => dependsOnRatings && state.ratings !== results.appliedRatings,
    );

    function openSortSheet() {
        const options = sorts.map((value) => ({ value, label: t(`browse.sort.options.${value}`) }));
        openSheet(
            <ChoiceSheet
                label={t('browse.sort.label')}
                value={sort}
                options={options}
                onChange={onSortChange}
            />,
        );
    }

    return (
        <LargeTitleBar title={title}>
            {hasSongs && (
                <>
                    {isOutdated && <UpdateListButton onPress={results.applyCurrentRatings} />}
                    <IconButton icon={ArrowUpDown} label={t('browse.sort.label')} onPress={openSortSheet} />
                    <MenuButton title={title} actions={[...libraryActions, ...extraActions]} />
                </>
            )}
        </LargeTitleBar>
    );
}

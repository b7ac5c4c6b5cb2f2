import { format } from 'date-fns/format';
import { useMemo } from 'react';
import { TAB_LIST_PROPS } from '@/components/lists/listProps';
import { NavigationBar } from '@/components/screen/NavigationBar';
import { Screen } from '@/components/screen/Screen';
import { MenuButton } from '@/components/sheets/MenuButton';
import { LoadingState } from '@/components/status/LoadingState';
import { listMatchedTracks } from '@/domain/sharing/compareShare';
import { t } from '@/i18n';
import { joinDetails } from '@/i18n/format';
import { useAddActions } from '@/screens/sheets/useAddActions';
import { useAppSelector } from '@/store/hooks';
import { selectSharedListHeader, selectSharedListItems } from '@/store/sharedLists/selectors';
import { sharedListDeleted, type SharedListHeader } from '@/store/sharedLists/slice';
import { CollectionHeader } from '../Library/collection/CollectionHeader';
import { MissingPage } from '../Library/collection/MissingPage';
import { useDeleteAction } from '../Library/PlaylistPage/playlistActions';
import { ComparisonList } from './components/ComparisonList';
import { ShareHeader } from './components/ShareHeader';
import { useShareComparison } from './useShareComparison';

function SharedListDetails({ id, label, receivedAt }: SharedListHeader) {
    const items = useAppSelector((state) => selectSharedListItems(state, id));
    const comparison = useShareComparison(items);
    const matches = comparison?.all;
    const tracks = useMemo(() => listMatchedTracks(matches ?? []), [matches]);
    const title = t('sharing.list.name', { label });
    const subtitle = joinDetails(
        t('common.trackCount', { count: items.length }),
        t('sharing.list.received', { date: format(receivedAt, 'PP') }),
    );
    const addActions = useAddActions(tracks);
    const deleteAction = useDeleteAction(title, sharedListDeleted(id));
    const hasTracks = tracks.length > 0;
    const header = hasTracks ? (
        <CollectionHeader title={title} subtitle={subtitle} tracks={tracks} />
    ) : (
        <ShareHeader title={title} subtitle={subtitle} />
    );
    const actions = hasTracks ? [...addActions, deleteAction] : [deleteAction];

    return (
        <Screen>
            <NavigationBar right={<MenuButton title={title} actions={actions} />} />
            {comparison ? (
                <ComparisonList
                    {...TAB_LIST_PROPS}
                    comparison={comparison}
                    sourceName={title}
                    header={header}
                />
            ) : (
                <LoadingState message={t('sharing.comparison.comparing')} />
            )}
        </Screen>
    );
}

export function SharedListPage({ sharedListId }: { sharedListId: string }) {
    const list = useAppSelector((state) => selectSharedListHeader(state, sharedListId));
    return list ? <SharedListDetails key={list.id} {...list} /> : <MissingPage />;
}

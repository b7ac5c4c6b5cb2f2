import { format } from 'date-fns/format';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import { Button } from '@/components/buttons/Button';
import { IconButton } from '@/components/buttons/IconButton';
import { NavigationBar } from '@/components/screen/NavigationBar';
import { Screen } from '@/components/screen/Screen';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { useOpenSheet } from '@/components/sheets/SheetProvider';
import { LoadingState } from '@/components/status/LoadingState';
import { Caption, Title } from '@/components/Typography';
import { listMatchedTracks } from '@/domain/sharing/compareShare';
import { t } from '@/i18n';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { playTracks } from '@/store/queue/thunks';
import { selectSharedListHeader, selectSharedListItems } from '@/store/sharedLists/selectors';
import { sharedListDeleted } from '@/store/sharedLists/slice';
import { useTabNavigation } from '../Library/routes';
import { TAB_LIST_PROPS } from '../Library/tabListProps';
import { ComparisonList } from './components/ComparisonList';
import { useShareComparison } from './useShareComparison';

function DeleteButton({ sharedListId }: { sharedListId: string }) {
    const dispatch = useAppDispatch();
    const navigation = useTabNavigation();
    const openSheet = useOpenSheet();

    function deleteList() {
        navigation.goBack();
        dispatch(sharedListDeleted(sharedListId));
    }

    function confirmDeletion() {
        openSheet(
            <ConfirmSheet
                title={t('sharing.list.deleteTitle')}
                message={t('sharing.list.deleteMessage')}
                confirmTitle={t('common.delete')}
                onConfirm={deleteList}
            />,
        );
    }

    return <IconButton icon={Trash} label={t('sharing.list.delete')} onPress={confirmDeletion} />;
}

export function SharedListPage({ sharedListId }: { sharedListId: string }) {
    const dispatch = useAppDispatch();
    const list = useAppSelector((state) => selectSharedListHeader(state, sharedListId));
    const comparison = useShareComparison(
        useAppSelector((state) => selectSharedListItems(state, sharedListId)),
    );
    const name = t('sharing.list.name', { label: list?.label ?? '' });
    return (
        <Screen>
            <NavigationBar right={list && <DeleteButton sharedListId={sharedListId} />} />
            {list && !comparison && <LoadingState message={t('sharing.comparison.comparing')} />}
            {list && comparison && (
                <ComparisonList
                    {...TAB_LIST_PROPS}
                    comparison={comparison}
                    sourceName={name}
                    header={
                        <>
                            <Title role="heading" $isCentered>
                                {name}
                            </Title>
                            <Caption $isCentered>
                                {t('sharing.list.received', { date: format(list.receivedAt, 'PP') })}
                            </Caption>
                            <Button
                                icon={Play}
                                title={t('player.play')}
                                onPress={() =>
                                    dispatch(
                                        playTracks(listMatchedTracks(comparison.found), { sourceName: name }),
                                    )
                                }
                            />
                        </>
                    }
                />
            )}
        </Screen>
    );
}

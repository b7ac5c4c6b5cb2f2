import { useMemo } from 'react';
import { ListRowContent } from '@/components/form/ListRow';
import { Section } from '@/components/form/Section';
import { Sheet } from '@/components/sheets/Sheet';
import { SheetButtons } from '@/components/sheets/SheetButtons';
import { useCloseSheet } from '@/components/sheets/SheetProvider';
import { getEntryChanges, type HistoryEntry } from '@/domain/history/history';
import { isChangeVisible, type HistoryChange } from '@/domain/history/historyChange';
import { t } from '@/i18n';
import { joinDetails } from '@/i18n/format';
import { revertHistoryEntry } from '@/store/history/thunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectRenamedTitles } from '@/store/importedTracks/selectors';
import { noticeShown } from '@/store/notice/slice';
import { selectShownRating } from '@/store/ratings/selectors';
import { selectIsSyncEnabled } from '@/store/settings/slice';
import { formatDay, getEntryDetails } from './describeEntry';
import { ValueChange } from './ValueChange';

const LISTED_CHANGE_COUNT = 4;

function ChangeRow({ change }: { change: HistoryChange }) {
    const title = useAppSelector(
        (state) =>
            selectRenamedTitles(state).get(change.ratingKey) ??
            selectShownRating(state, change.ratingKey)?.title,
    );
    return (
        <ListRowContent
            title={title ?? t('history.revert.deletedFile')}
            accessory={<ValueChange change={change} />}
        />
    );
}

export function RevertSheet({ entry }: { entry: HistoryEntry }) {
    const dispatch = useAppDispatch();
    const closeSheet = useCloseSheet();
    const isSyncEnabled = useAppSelector(selectIsSyncEnabled);
    const history = useAppSelector((state) => state.history);
    const changes = useMemo(
        () => getEntryChanges(history, entry).filter((change) => isChangeVisible(change, isSyncEnabled)),
        [history, entry, isSyncEnabled],
    );
    const unlistedCount = changes.length - LISTED_CHANGE_COUNT;

    async function revertEntry() {
        closeSheet();
        const revertedCount = await dispatch(revertHistoryEntry(entry.id));
        dispatch(noticeShown(t('history.revert.done', { count: revertedCount })));
    }

    return (
        <Sheet
            title={t('history.revert.question', { count: changes.length })}
            message={joinDetails(formatDay(entry.changedAt), getEntryDetails(entry))}
        >
            <Section footer={entry.trackCount > 1 ? t('history.revert.batchMessage') : undefined}>
                {changes.slice(0, LISTED_CHANGE_COUNT).map((change, index) => (
                    <ChangeRow key={index} change={change} />
                ))}
                {unlistedCount > 0 && (
                    <ListRowContent
                        color="secondaryText"
                        title={t('history.revert.moreChanges', { count: unlistedCount })}
                    />
                )}
            </Section>
            <SheetButtons title={t('history.revert.title')} onPress={revertEntry} />
        </Sheet>
    );
}

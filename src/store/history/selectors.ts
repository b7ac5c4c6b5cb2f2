import { sortDescending } from '@/domain/collections/sorting';
import { getEntryChanges, listHistoryEntries } from '@/domain/history/history';
import { isChangeVisible } from '@/domain/history/historyChange';
import { createSingleEntrySelector } from '../createSingleEntrySelector';
import { selectIsSyncEnabled } from '../settings/slice';
import type { RootState } from '../types';

/** The entries that have a visible change, newest first. */
export const selectVisibleHistoryEntries = createSingleEntrySelector(
    [(state: RootState) => state.history, selectIsSyncEnabled],
    (history, isSyncEnabled) => {
        const entries = listHistoryEntries(history).filter((entry) =>
            getEntryChanges(history, entry).some((change) => isChangeVisible(change, isSyncEnabled)),
        );
        return sortDescending(entries.reverse(), (entry) => entry.changedAt);
    },
);

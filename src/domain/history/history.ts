import type { RatingOrigin } from '../ratings/rating';
import type { HistoryChange } from './historyChange';

/** One step: a tap, a batch rating, an import, or what one sync brought. */
export interface HistoryEntry {
    id: string;
    origin: RatingOrigin;
    changedAt: number;
    trackCount: number;
    firstTitle: string;
    firstChange: HistoryChange;
}

/**
 * Each property is stored separately. Entries are grouped into small pages, so that a tap rewrites little.
 * An entry with several changes has them all under its id.
 */
export interface History {
    pageCount: number;
    [pageKey: `page:${number}`]: HistoryEntry[];
    [changesKey: `changes:${string}`]: HistoryChange[];
}

export const EMPTY_HISTORY: History = { pageCount: 0 };

const ENTRIES_PER_PAGE = 20;
export const MAX_ENTRY_COUNT = 1000;
const MAX_PAGE_COUNT = MAX_ENTRY_COUNT / ENTRIES_PER_PAGE;

/** Enough for an import that sets both fields of 100,000 tracks. */
export const MAX_CHANGE_COUNT = 200_000;

function listPageKeys({ pageCount }: History): `page:${number}`[] {
    const firstIndex = Math.max(0, pageCount - MAX_PAGE_COUNT);
    return Array.from(
        { length: pageCount - firstIndex },
        (_, offset) => `page:${firstIndex + offset}` as const,
    );
}

/** Lists the entries in the order of their recording. */
export function listHistoryEntries(history: History): HistoryEntry[] {
    return listPageKeys(history).flatMap((pageKey) => history[pageKey] ?? []);
}

export function findHistoryEntry(history: History, entryId: string): HistoryEntry | undefined {
    return listHistoryEntries(history).find((entry) => entry.id === entryId);
}

export function getEntryChanges(history: History, entry: HistoryEntry): HistoryChange[] {
    return history[`changes:${entry.id}`] ?? [entry.firstChange];
}

/** Replaces `entry` in its page with `replacements`. Mutates `history`, as do the next three functions. */
function replaceEntry(history: History, entry: HistoryEntry, replacements: HistoryEntry[]): void {
    for (const pageKey of listPageKeys(history)) {
        const page = history[pageKey];
        if (page?.includes(entry)) {
            history[pageKey] = page.flatMap((other) => (other === entry ? replacements : other));
        }
    }
}

function removePage(history: History, pageIndex: number): void {
    for (const entry of history[`page:${pageIndex}`] ?? []) {
        delete history[`changes:${entry.id}`];
    }
    delete history[`page:${pageIndex}`];
}

function appendEntry(history: History, entry: HistoryEntry): void {
    const lastPage = history[`page:${history.pageCount - 1}`];
    if (lastPage && lastPage.length < ENTRIES_PER_PAGE) {
        history[`page:${history.pageCount - 1}`] = [...lastPage, entry];
        return;
    }
    removePage(history, history.pageCount - MAX_PAGE_COUNT);
    history[`page:${history.pageCount}`] = [entry];
    history.pageCount += 1;
}

/** Removes the oldest batches until the changes fit `MAX_CHANGE_COUNT`. The newest batch always stays. */
function removeExcessBatches(history: History): void {
    const batches = listHistoryEntries(history).filter((entry) => entry.trackCount > 1);
    let changeCount = 0;
    batches.reverse().forEach((batch, index) => {
        changeCount += getEntryChanges(history, batch).length;
        if (index > 0 && changeCount > MAX_CHANGE_COUNT) {
            replaceEntry(history, batch, []);
            delete history[`changes:${batch.id}`];
        }
    });
}

/** Adds `entry`. If an entry with its id exists, `changes` are a further chunk of that step. */
export function recordHistoryEntry(
    previous: History,
    entry: HistoryEntry,
    changes: HistoryChange[],
): History {
    const history = { ...previous };
    const existing = findHistoryEntry(history, entry.id);
    const allChanges = existing ? getEntryChanges(history, existing).concat(changes) : changes;
    if (existing) {
        replaceEntry(history, existing, [
            { ...existing, trackCount: existing.trackCount + entry.trackCount },
        ]);
    } else {
        appendEntry(history, entry);
    }
    if (allChanges.length > 1) {
        history[`changes:${entry.id}`] = allChanges;
        removeExcessBatches(history);
    }
    return history;
}

import {
    EMPTY_HISTORY,
    getEntryChanges,
    listHistoryEntries,
    MAX_CHANGE_COUNT,
    MAX_ENTRY_COUNT,
    recordHistoryEntry,
    type History,
} from './history';

const change = { ratingKey: 'key', previous: 0, current: 4, updatedAt: 10 };

function recordStep(history: History, id: string, trackCount = 1): History {
    const entry = {
        id,
        origin: 'phone',
        changedAt: 10,
        trackCount,
        firstTitle: 'Canopy',
        firstChange: change,
    } as const;
    return recordHistoryEntry(history, entry, Array(trackCount).fill(change));
}

function recordTaps(history: History, tapCount: number): History {
    return Array.from({ length: tapCount }, (_, index) => `tap-${index}`).reduce(
        (recorded, id) => recordStep(recorded, id),
        history,
    );
}

test('chunks with the same id form one entry', () => {
    const history = recordStep(recordStep(EMPTY_HISTORY, 'import', 2), 'import', 3);

    const entries = listHistoryEntries(history);
    expect(entries).toMatchObject([{ id: 'import', trackCount: 5 }]);
    expect(entries.flatMap((entry) => getEntryChanges(history, entry))).toHaveLength(5);
});

test('the oldest entries are dropped past the entry limit', () => {
    const entries = listHistoryEntries(recordTaps(EMPTY_HISTORY, MAX_ENTRY_COUNT + 100));

    expect(entries).toHaveLength(MAX_ENTRY_COUNT);
    expect(entries[0]?.id).toBe('tap-100');
});

test('a dropped batch leaves no changes behind', () => {
    const history = recordTaps(recordStep(EMPTY_HISTORY, 'batch', 2), MAX_ENTRY_COUNT);

    expect(history['changes:batch']).toBeUndefined();
});

test('the oldest batch is dropped past the change limit', () => {
    const history = recordStep(recordStep(EMPTY_HISTORY, 'first', 2), 'second', MAX_CHANGE_COUNT);

    expect(listHistoryEntries(history).map(({ id }) => id)).toEqual(['second']);
});

export function splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Item[][] {
    return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, chunkIndex) =>
        items.slice(chunkIndex * chunkSize, (chunkIndex + 1) * chunkSize),
    );
}

export function hasSameItems<Item>(left: readonly Item[], right: readonly Item[]): boolean {
    return left.length === right.length && left.every((item, index) => item === right[index]);
}

/** Adds `items` to `groups`, and returns it. */
export function groupItems<Item, Key>(
    items: readonly Item[],
    getKey: (item: Item) => Key,
    groups = new Map<Key, Item[]>(),
): Map<Key, Item[]> {
    for (const item of items) {
        const key = getKey(item);
        const group = groups.get(key);
        if (group) {
            group.push(item);
        } else {
            groups.set(key, [item]);
        }
    }
    return groups;
}

/** Returns a copy of `items` in random order (Fisher–Yates). */
export function shuffleItems<Item>(items: readonly Item[]): Item[] {
    const shuffled = items.slice();
    for (let index = shuffled.length - 1; index > 0; index--) {
        const otherIndex = Math.floor(Math.random() * (index + 1));
        const item = shuffled[index] as Item;
        shuffled[index] = shuffled[otherIndex] as Item;
        shuffled[otherIndex] = item;
    }
    return shuffled;
}

export function insertItems<Item>(items: readonly Item[], index: number, inserted: readonly Item[]): Item[] {
    return items.slice(0, index).concat(inserted, items.slice(index));
}

export function removeItem<Item>(items: readonly Item[], removedIndex: number): Item[] {
    return items.filter((_, index) => index !== removedIndex);
}

export function moveItem<Item>(items: readonly Item[], fromIndex: number, toIndex: number): Item[] {
    return insertItems(removeItem(items, fromIndex), toIndex, items.slice(fromIndex, fromIndex + 1));
}

/** Returns a unique list key for each of `ids`, also where an id occurs more than once. */
export function createOccurrenceKeys(ids: readonly string[]): string[] {
    const occurrenceCounts = new Map<string, number>();
    return ids.map((id) => {
        const occurrenceCount = (occurrenceCounts.get(id) ?? 0) + 1;
        occurrenceCounts.set(id, occurrenceCount);
        return `${occurrenceCount}:${id}`;
    });
}

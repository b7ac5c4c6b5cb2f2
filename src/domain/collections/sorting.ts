import { processInChunks, yieldToEventLoop } from '../async/processInChunks';
import { groupItems } from './arrays';
import { groupInChunks } from './groupInChunks';

const VALUES_PER_SORT = 5000;

/** Returns the first index whose item is not `isBefore`, by binary search. `items` must be sorted. */
export function findLowerBound<Item>(items: readonly Item[], isBefore: (item: Item) => boolean): number {
    let low = 0;
    let high = items.length;
    while (low < high) {
        const middle = (low + high) >>> 1;
        if (isBefore(items[middle] as Item)) {
            low = middle + 1;
        } else {
            high = middle;
        }
    }
    return low;
}

/** A typed array sorts without comparator calls, which dominate a sort on Hermes. */
function sortValuesDescending(values: number[]): number[] {
    return Array.from(new Float64Array(values).sort().reverse());
}

/** A quicksort of distinct `values` that yields between partitions. */
async function sortValuesDescendingInChunks(values: number[]): Promise<number[]> {
    if (values.length <= VALUES_PER_SORT) {
        return sortValuesDescending(values);
    }
    const pivot = values[values.length >>> 1] as number;
    await yieldToEventLoop();
    const greaterValues = await sortValuesDescendingInChunks(values.filter((value) => value > pivot));
    await yieldToEventLoop();
    const lesserValues = await sortValuesDescendingInChunks(values.filter((value) => value < pivot));
    return greaterValues.concat(pivot, lesserValues);
}

/** Returns `items` by descending value, with ties in their given order. */
export function sortDescending<Item>(items: readonly Item[], getValue: (item: Item) => number): Item[] {
    const itemsByValue = groupItems(items, getValue);
    return sortValuesDescending(Array.from(itemsByValue.keys())).flatMap(
        (value) => itemsByValue.get(value) ?? [],
    );
}

/** `sortDescending` for a long list: it yields between chunks. It omits an item whose value is `null`. */
export async function sortDescendingInChunks<Item>(
    items: readonly Item[],
    getValue: (item: Item) => number | null,
    chunkSize?: number,
): Promise<Item[]> {
    const itemsByValue = await groupInChunks(items, getValue, chunkSize);
    const values = await sortValuesDescendingInChunks(
        Array.from(itemsByValue.keys()).filter((value) => value !== null),
    );
    let sortedItems: Item[] = [];
    await processInChunks(values, (chunk) => {
        sortedItems = sortedItems.concat(...chunk.map((value) => itemsByValue.get(value) ?? []));
    });
    return sortedItems;
}

import { groupItems } from './arrays';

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

/**
 * Returns `items` by descending value, with ties in their given order. Sorting only the distinct values,
 * in a typed array, needs no comparator calls, which dominate a sort on Hermes.
 */
export function sortDescending<Item>(items: readonly Item[], getValue: (item: Item) => number): Item[] {
    const itemsByValue = groupItems(items, getValue);
    // On Hermes, `Float64Array.from` of an iterator is empty.
    const values = Float64Array.from(Array.from(itemsByValue.keys())).sort().reverse();
    return Array.from(values).flatMap((value) => itemsByValue.get(value) ?? []);
}

export interface Random {
    /** Returns a number from 0 up to, but not including, 1. */
    nextFraction(): number;
    /** Returns an integer from `min` to `max`, both included. */
    nextInteger(min: number, max: number): number;
    pickItem<Item>(items: readonly Item[]): Item;
}

/** A seeded generator (xorshift32), so that generated data is the same on every run. */
export function createRandom(seed: number): Random {
    let state = Math.imul(seed + 1, 0x9e3779b1) || 1;

    function nextFraction(): number {
        state ^= state << 13;
        state ^= state >>> 17;
        state ^= state << 5;
        return (state >>> 0) / 2 ** 32;
    }

    function nextInteger(min: number, max: number): number {
        return min + Math.floor(nextFraction() * (max - min + 1));
    }

    return {
        nextFraction,
        nextInteger,
        pickItem: <Item>(items: readonly Item[]) => items[nextInteger(0, items.length - 1)] as Item,
    };
}

import fc from 'fast-check';
import { PROPERTY_OPTIONS } from '@dev/testing/arbitraries';
import { diffRows, joinRows, type StoredState } from './rows';

const listArbitrary = fc.nat(800).map((length) => Array.from({ length }, (_, index) => index));
const entryArbitrary = fc.oneof(fc.string(), fc.constant(null), listArbitrary);
const stateArbitrary = fc.record({
    slice: fc.dictionary(fc.constantFrom('a', 'a/0', '%é'), entryArbitrary, { minKeys: 1 }),
});

test('the rows of successive differences join into the last state', () => {
    fc.assert(
        fc.property(fc.array(stateArbitrary, { minLength: 1, maxLength: 4 }), (states) => {
            const rows = new Map<string, unknown>();
            let previousState: StoredState = {};
            for (const state of states) {
                const { writtenRows, removedKeys } = diffRows(previousState, state);
                Object.entries(writtenRows).forEach(([key, text]) => rows.set(key, JSON.parse(text)));
                removedKeys.forEach((key) => rows.delete(key));
                previousState = state;
            }
            expect(joinRows(rows)).toEqual(previousState);
        }),
        PROPERTY_OPTIONS,
    );
});

test('appending to a long list rewrites only its last chunk', () => {
    const items = Array.from({ length: 600 }, (_, index) => index);

    const { writtenRows } = diffRows({ queue: { items } }, { queue: { items: [...items, 600] } });

    expect(Object.keys(writtenRows)).toEqual(['queue/items/2']);
});

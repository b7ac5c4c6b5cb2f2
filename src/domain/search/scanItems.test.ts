import fc from 'fast-check';
import { PROPERTY_OPTIONS } from '@dev/testing/arbitraries';
import { prepareScan, scanItems } from './scanItems';

test('a scan equals testing each item', () => {
    const itemArbitrary = fc.record({
        searchText: fc.string({ unit: fc.constantFrom('a', 'b', ' ', '\n', '🎵') }),
    });
    const wordArbitrary = fc.string({ unit: fc.constantFrom('a', 'b', '🎵'), minLength: 1, maxLength: 3 });

    fc.assert(
        fc.property(fc.array(itemArbitrary), wordArbitrary, (items, word) => {
            expect(scanItems(items, word)).toEqual(items.filter((item) => item.searchText.includes(word)));
        }),
        PROPERTY_OPTIONS,
    );
});

test('a list that was prepared in chunks has the same matches', async () => {
    const items = Array.from({ length: 5000 }, (_, index) => ({ searchText: `song ${index}` }));

    await prepareScan(items);

    expect(scanItems(items, '99')).toEqual(items.filter(({ searchText }) => searchText.includes('99')));
});

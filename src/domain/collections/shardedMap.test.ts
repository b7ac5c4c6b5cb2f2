import fc from 'fast-check';
import { PROPERTY_OPTIONS } from '@dev/testing/arbitraries';
import { listChangedKeys, listEntries, updateEntries } from './shardedMap';

const updatesArbitrary = fc.array(
    fc.tuple(fc.stringMatching(/^[a-c]{1,3}$/), fc.option(fc.nat(), { nil: undefined })),
);

test('updates give the same entries as a Map', () => {
    fc.assert(
        fc.property(updatesArbitrary, (updates) => {
            const expectedEntries = [...new Map(updates)].filter(([, value]) => value !== undefined);
            expect(listEntries(updateEntries({}, updates)).sort()).toEqual(expectedEntries.sort());
        }),
        PROPERTY_OPTIONS,
    );
});

test('an update leaves the earlier map unchanged', () => {
    const earlierMap = updateEntries({}, [['a', 1]]);

    updateEntries(earlierMap, [['a', 2]]);

    expect(listEntries(earlierMap)).toEqual([['a', 1]]);
});

test('listChangedKeys finds added, replaced and deleted keys', () => {
    const previous = updateEntries({}, Object.entries({ kept: 1, replaced: 1, deleted: 1 }));
    const current = updateEntries(previous, Object.entries({ added: 1, replaced: 2, deleted: undefined }));

    expect(listChangedKeys(previous, current).sort()).toEqual(['added', 'deleted', 'replaced']);
});

import fc from 'fast-check';
import { PROPERTY_OPTIONS, ratingArbitrary } from '@dev/testing/arbitraries';
import { createTestTrack } from '@dev/testing/tracks';
import { mergeRatings } from './mergeRatings';
import { createRating, type RatingValues } from './rating';

function createRecord(values: Partial<RatingValues>, updatedAt: number, deviceId = 'phone') {
    return createRating({ target: createTestTrack(), values }, { updatedAt, deviceId });
}

test('the later stars win', () => {
    expect(mergeRatings(createRecord({ stars: 5 }, 10), createRecord({ stars: 2 }, 20)).stars).toBe(2);
});

test('a later cleared rating wins over earlier stars', () => {
    expect(mergeRatings(createRecord({ stars: 0 }, 20), createRecord({ stars: 4 }, 10)).stars).toBe(0);
});

test('equal timestamps go to the greater deviceId by code unit', () => {
    expect(mergeRatings(createRecord({ stars: 5 }, 10, 'Z'), createRecord({ stars: 1 }, 10, 'a')).stars).toBe(
        1,
    );
});

test('a complete tie goes to the greater value', () => {
    expect(mergeRatings(createRecord({ stars: 2 }, 10), createRecord({ stars: 3 }, 10)).stars).toBe(3);
});

test('a later heart keeps earlier stars', () => {
    const merged = mergeRatings(createRecord({ stars: 4 }, 10), createRecord({ love: 'love' }, 20));

    expect(merged).toMatchObject({ stars: 4, love: 'love' });
});

test('the record takes the version of its later field', () => {
    const merged = mergeRatings(createRecord({ stars: 4 }, 10), createRecord({ love: 'love' }, 20, 'tablet'));

    expect(merged).toMatchObject({ updatedAt: 20, deviceId: 'tablet' });
});

test('merging is commutative', () => {
    fc.assert(
        fc.property(ratingArbitrary, ratingArbitrary, (first, second) => {
            expect(mergeRatings(first, second)).toEqual(mergeRatings(second, first));
        }),
        PROPERTY_OPTIONS,
    );
});

test('merging is associative', () => {
    fc.assert(
        fc.property(ratingArbitrary, ratingArbitrary, ratingArbitrary, (first, second, third) => {
            expect(mergeRatings(mergeRatings(first, second), third)).toEqual(
                mergeRatings(first, mergeRatings(second, third)),
            );
        }),
        PROPERTY_OPTIONS,
    );
});

test('merging a record a second time changes nothing', () => {
    fc.assert(
        fc.property(ratingArbitrary, ratingArbitrary, (local, remote) => {
            const merged = mergeRatings(local, remote);
            expect(mergeRatings(merged, remote)).toBe(merged);
        }),
        PROPERTY_OPTIONS,
    );
});

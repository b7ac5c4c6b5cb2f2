import fc from 'fast-check';
import { mergeRatings } from '@/domain/ratings/mergeRatings';
import { createRating, MAX_STARS, type Love, type Rating } from '@/domain/ratings/rating';
import { createTrack } from '@/domain/tracks/track';

/** Property tests are seeded, so that a failure repeats, and quick. */
export const PROPERTY_OPTIONS = { seed: 20_270_108, numRuns: 200 };

const TARGET = createTrack({ id: 'file:1', source: 'file', title: 'Canopy', durationMs: 1000, addedAt: 0 });

export const starsArbitrary = fc.integer({ min: 0, max: MAX_STARS });
export const loveArbitrary = fc.constantFrom<Love>('none', 'love', 'dislike');

/** Few distinct values, so that ties are common. */
const versionArbitrary = fc.record({
    updatedAt: fc.integer({ min: 1, max: 4 }),
    deviceId: fc.constantFrom('a', 'B', 'b'),
});

/** Records of one track. */
export const ratingArbitrary: fc.Arbitrary<Rating> = fc
    .tuple(starsArbitrary, versionArbitrary, loveArbitrary, versionArbitrary)
    .map(([stars, starsVersion, love, loveVersion]) =>
        mergeRatings(
            createRating({ target: TARGET, values: { stars } }, starsVersion),
            createRating({ target: TARGET, values: { love } }, loveVersion),
        ),
    );

import { createRating, type RatingOrigin } from '@/domain/ratings/rating';
import { selectLibraryTracks } from '@/store/library/selectors';
import { applyInitialRatings, applyRatings } from '@/store/ratings/thunks';
import type { Preview } from '../preview/createPreview';
import { createRandom } from './createRandom';

const STAR_CHOICES = [0, 0, 0, 2, 3, 3, 4, 4, 4, 5, 5];
const ORIGIN_CHOICES: RatingOrigin[] = ['phone', 'phone', 'widget', 'watch'];
const RECENT_RATING_COUNT = 10;
const RECENT_RATING_INTERVAL_MS = 7 * 3_600_000;

/** Rates about two thirds of the library. A few ratings are recent, so that History has entries. */
export function seedDemoRatings({ store }: Preview): void {
    const random = createRandom(11);
    const edits = selectLibraryTracks(store.getState())
        .map((target, index) => {
            const stars = index === 0 ? 4 : random.pickItem(STAR_CHOICES);
            return {
                target,
                values: { stars, love: index === 0 || stars === 5 ? ('love' as const) : undefined },
            };
        })
        .filter(({ values }) => values.stars > 0);

    store.dispatch(applyInitialRatings(edits.slice(RECENT_RATING_COUNT), 'library'));
    edits.slice(0, RECENT_RATING_COUNT).forEach((edit, index) => {
        const updatedAt = Date.now() - (RECENT_RATING_COUNT - index) * RECENT_RATING_INTERVAL_MS;
        const rating = createRating(edit, { updatedAt, deviceId: store.getState().settings.deviceId });
        store.dispatch(applyRatings([rating], random.pickItem(ORIGIN_CHOICES)));
    });
}

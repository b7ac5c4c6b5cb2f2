import type { Track } from '../tracks/track';
import type { TrackLookup } from './trackLookup';

export interface RatingSummary {
    ratedCount: number;
    starSum: number;
}

export const EMPTY_RATING_SUMMARY: RatingSummary = { ratedCount: 0, starSum: 0 };

/** Adds the stars of `tracks` to `initialSummary`. */
export function summarizeRatings(
    tracks: readonly Track[],
    lookup: TrackLookup,
    initialSummary = EMPTY_RATING_SUMMARY,
): RatingSummary {
    const summary = { ...initialSummary };
    tracks.forEach((track) => {
        const { stars } = lookup.getRating(track);
        summary.ratedCount += stars > 0 ? 1 : 0;
        summary.starSum += stars;
    });
    return summary;
}

/** Unrated tracks do not count. Returns `null` if no track is rated. */
export function getAverageStars({ ratedCount, starSum }: RatingSummary): number | null {
    return ratedCount === 0 ? null : starSum / ratedCount;
}

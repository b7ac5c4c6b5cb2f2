import { processInChunks } from '../async/processInChunks';
import type { MatchTrack } from '../tracks/createTrackMatcher';
import type { Track } from '../tracks/track';
import { MIN_FAVORITE_STARS, type SharedItem } from './share';

export interface ItemMatch {
    item: SharedItem;
    /** `null` if the recipient has no such track. */
    track: Track | null;
}

export interface ShareComparison {
    all: ItemMatch[];
    found: ItemMatch[];
    /** Both gave the track the same stars. */
    agreed: ItemMatch[];
    /** The sender gave the track a heart or 4–5 stars, and the recipient has given it no stars. */
    unratedFavorites: ItemMatch[];
    ratedByBothCount: number;
}

export async function matchItems(items: readonly SharedItem[], matchTrack: MatchTrack): Promise<ItemMatch[]> {
    const matches: ItemMatch[] = [];
    await processInChunks(items, (chunk) =>
        matches.push(...chunk.map((item) => ({ item, track: matchTrack(item) }))),
    );
    return matches;
}

export function listMatchedTracks(matches: readonly ItemMatch[]): Track[] {
    return matches.map(({ track }) => track).filter((track) => track !== null);
}

export async function compareShare(
    matches: ItemMatch[],
    getOwnStars: (ratingKey: string) => number,
): Promise<ShareComparison> {
    const comparison: ShareComparison = {
        all: matches,
        found: [],
        agreed: [],
        unratedFavorites: [],
        ratedByBothCount: 0,
    };

    function addMatch(match: ItemMatch): void {
        const { item, track } = match;
        if (!track) {
            return;
        }
        comparison.found.push(match);
        const ownStars = getOwnStars(track.ratingKey);
        if (ownStars === 0 && (item.stars >= MIN_FAVORITE_STARS || item.love === 'love')) {
            comparison.unratedFavorites.push(match);
        }
        if (ownStars > 0 && item.stars > 0) {
            comparison.ratedByBothCount++;
        }
        if (ownStars > 0 && item.stars === ownStars) {
            comparison.agreed.push(match);
        }
    }

    await processInChunks(matches, (chunk) => chunk.forEach(addMatch));
    return comparison;
}

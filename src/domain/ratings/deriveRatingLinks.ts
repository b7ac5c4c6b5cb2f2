import { processInChunks } from '../async/processInChunks';
import { filterInChunks } from '../collections/filterInChunks';
import { createTrackMatcher } from '../tracks/createTrackMatcher';
import type { Track } from '../tracks/track';
import type { Rating } from './rating';

/**
 * Links each record whose key no local track has to the local track that it describes. Returns the linked
 * keys by the rating key of that track. A record without an unambiguous match stays unlinked.
 */
export async function deriveRatingLinks(
    ratings: readonly Rating[],
    tracks: readonly Track[],
): Promise<Map<string, string[]>> {
    const links = new Map<string, string[]>();
    const localKeys = new Set<string>();
    await processInChunks(tracks, (chunk) => chunk.forEach((track) => localKeys.add(track.ratingKey)));
    const foreignRatings = await filterInChunks(ratings, (rating) => !localKeys.has(rating.trackId));
    if (foreignRatings.length === 0 || tracks.length === 0) {
        return links;
    }

    const matchTrack = await createTrackMatcher(tracks);
    await processInChunks(foreignRatings, (chunk) => {
        for (const rating of chunk) {
            const track = matchTrack(rating);
            if (track) {
                links.set(track.ratingKey, (links.get(track.ratingKey) ?? []).concat(rating.trackId));
            }
        }
    });
    return links;
}

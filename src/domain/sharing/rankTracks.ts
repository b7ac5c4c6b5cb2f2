import { processInChunks } from '../async/processInChunks';
import { MAX_STARS, type RatingValues } from '../ratings/rating';
import { truncateText } from '../text/truncateText';
import type { Track } from '../tracks/track';
import { MAX_SHARED_TEXT_LENGTH, type SharedItem } from './share';

export interface RankedTrack {
    track: Track;
    item: SharedItem;
}

/** Rank 0 is five stars with a heart, rank 1 is five stars without, and so on. */
function computeRank({ stars, love }: RatingValues): number {
    return (MAX_STARS - stars) * 2 + (love === 'love' ? 0 : 1);
}

/** Lists the tracks with at least `minStars`, once each and best first. Equal ratings keep their order. */
export async function rankTracks(
    tracks: readonly Track[],
    getRating: (ratingKey: string) => RatingValues,
    minStars: number,
): Promise<RankedTrack[]> {
    const tracksByRank: RankedTrack[][] = [];
    const rankedKeys = new Set<string>();
    await processInChunks(tracks, (chunk) => {
        for (const track of chunk) {
            const { stars, love } = getRating(track.ratingKey);
            if (stars >= minStars && !rankedKeys.has(track.ratingKey)) {
                const item = {
                    title: truncateText(track.title, MAX_SHARED_TEXT_LENGTH),
                    artist: truncateText(track.artist ?? '', MAX_SHARED_TEXT_LENGTH),
                    stars,
                    love,
                };
                rankedKeys.add(track.ratingKey);
                (tracksByRank[computeRank(item)] ??= []).push({ track, item });
            }
        }
    });
    return tracksByRank.flat();
}

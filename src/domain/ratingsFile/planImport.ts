import { processInChunks } from '../async/processInChunks';
import { isFieldUnset } from '../ratings/createInitialRating';
import { UNRATED, type Rating, type RatingEdit, type RatingValues } from '../ratings/rating';
import { createTrackMatcher } from '../tracks/createTrackMatcher';
import type { Track } from '../tracks/track';
import { hasRatingValue, type ImportedRating } from './ratingsFile';

/** What importing a file would do. The file's unrated tracks are not part of it. */
export interface ImportPlan {
    /** Includes the tracks that already have the file's values. */
    matchedCount: number;
    /** Edits that only fill unset fields. */
    additions: RatingEdit[];
    /** Edits that differ from a value which is set, or which the user cleared. */
    conflicts: RatingEdit[];
    unmatched: ImportedRating[];
}

interface Match extends RatingValues {
    track: Track;
}

/** If several of `fileTracks` describe one track, the first value of each field applies. */
async function matchFileTracks(fileTracks: readonly ImportedRating[], tracks: readonly Track[]) {
    const tracksByKey = new Map<string | null, Track>();
    await processInChunks(tracks, (chunk) =>
        chunk.forEach((track) => tracksByKey.set(track.ratingKey, track)),
    );
    const matchTrack = await createTrackMatcher(tracks);
    const matchesByKey = new Map<string, Match>();
    const unmatched: ImportedRating[] = [];

    await processInChunks(fileTracks, (chunk) => {
        for (const fileTrack of chunk.filter(hasRatingValue)) {
            const track = tracksByKey.get(fileTrack.ratingKey) ?? matchTrack(fileTrack);
            if (!track) {
                unmatched.push(fileTrack);
                continue;
            }
            const earlier = matchesByKey.get(track.ratingKey) ?? UNRATED;
            matchesByKey.set(track.ratingKey, {
                track,
                stars: earlier.stars === UNRATED.stars ? fileTrack.stars : earlier.stars,
                love: earlier.love === UNRATED.love ? fileTrack.love : earlier.love,
            });
        }
    });
    return { matches: Array.from(matchesByKey.values()), unmatched };
}

export async function planImport(
    fileTracks: readonly ImportedRating[],
    tracks: readonly Track[],
    getShownRating: (ratingKey: string) => Rating | undefined,
): Promise<ImportPlan> {
    const { matches, unmatched } = await matchFileTracks(fileTracks, tracks);
    const plan: ImportPlan = { matchedCount: matches.length, additions: [], conflicts: [], unmatched };

    await processInChunks(matches, (chunk) => {
        for (const match of chunk) {
            const shown = getShownRating(match.track.ratingKey);
            // An import never clears a field.
            const changedFields = (['stars', 'love'] as const).filter(
                (field) => match[field] !== UNRATED[field] && match[field] !== shown?.[field],
            );
            if (changedFields.length > 0) {
                const values = Object.fromEntries(changedFields.map((field) => [field, match[field]]));
                const isAddition = changedFields.every((field) => isFieldUnset(shown, field));
                (isAddition ? plan.additions : plan.conflicts).push({ target: match.track, values });
            }
        }
    });
    return plan;
}

import { UNRATED, UNSET_VERSION, type Love, type Rating, type RatingTarget } from '../ratings/rating';
import type { Track } from '../tracks/track';

/** The version of snapshots and rating events. The Swift and Kotlin code has the same constant. */
export const COMPANION_FORMAT_VERSION = 1;

/** A track as the widget and the watch show it. */
export interface CompanionTrack {
    id: string;
    title: string;
    /** What a rating event for this track carries. Its title is the one from before any rename. */
    target: RatingTarget;
    stars: number;
    starsUpdatedAt: number;
    love: Exclude<Love, 'dislike'>;
    loveUpdatedAt: number;
}

export interface Snapshot {
    version: typeof COMPANION_FORMAT_VERSION;
    track: CompanionTrack | null;
    isPlaying: boolean;
}

export function createCompanionTrack(track: Track, rating: Rating | undefined): CompanionTrack {
    const { id, ratingKey, title, originalTitle, artist, album, durationMs, catalogId } = track;
    return {
        id,
        title,
        target: { ratingKey, title: originalTitle ?? title, artist, album, durationMs, catalogId },
        stars: (rating ?? UNRATED).stars,
        starsUpdatedAt: (rating?.starsVersion ?? UNSET_VERSION).updatedAt,
        love: rating?.love === 'love' ? 'love' : 'none',
        loveUpdatedAt: (rating?.loveVersion ?? UNSET_VERSION).updatedAt,
    };
}

export function createSnapshot(track: CompanionTrack | null, isPlaying: boolean): Snapshot {
    return { version: COMPANION_FORMAT_VERSION, track, isPlaying };
}

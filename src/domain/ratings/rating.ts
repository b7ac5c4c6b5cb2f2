import type { TrackIdentity } from '../tracks/track';

export const MAX_STARS = 5;
export const LOVE_VALUES = ['love', 'dislike', 'none'] as const;

export type Love = (typeof LOVE_VALUES)[number];
export type SyncState = 'local' | 'pending' | 'synced' | 'conflict';

/** Where a change came from. `tags` and `library` are values read from a file or the system library. */
export type RatingOrigin = 'phone' | 'widget' | 'watch' | 'sync' | 'import' | 'restore' | 'tags' | 'library';

/** When and where one field was set. */
export interface FieldVersion {
    updatedAt: number;
    deviceId: string;
}

export interface RatingValues {
    /** A whole number from 0 (unrated) to 5. */
    stars: number;
    love: Love;
}

/** A rating record. Its own `updatedAt` and `deviceId` are those of the later field version. */
export interface Rating extends RatingValues, FieldVersion, TrackIdentity {
    /** The id of the track across devices: `Track.ratingKey`, not the device-local `Track.id`. */
    trackId: string;
    starsVersion: FieldVersion;
    loveVersion: FieldVersion;
    syncState: SyncState;
}

/** What can be rated. Every `Track` is one. */
export interface RatingTarget extends TrackIdentity {
    ratingKey: string;
    originalTitle?: string | null;
}

/** Sets the fields that `values` has, and leaves the others. */
export interface RatingEdit {
    target: RatingTarget;
    values: Partial<RatingValues>;
}

/** A record as it is now stored, with the values that its track showed before and after. */
export interface RatingChange {
    rating: Rating;
    previous: RatingValues;
    current: RatingValues;
}

export const UNRATED: RatingValues = { stars: 0, love: 'none' };

/** The version of a field that was never set. */
export const UNSET_VERSION: FieldVersion = { updatedAt: 0, deviceId: '' };

/** The `updatedAt` of a value from tags, the system library or an import: any real change is later. */
export const INITIAL_UPDATED_AT = 1;

/** Undoing an import and importing again each add 1 ms to an initial timestamp. No clock is this early. */
const MAX_INITIAL_UPDATED_AT = 1000;

/** Tells whether a field was never set by a real change. */
export function isInitialVersion({ updatedAt }: Pick<FieldVersion, 'updatedAt'>): boolean {
    return updatedAt <= MAX_INITIAL_UPDATED_AT;
}

/** Builds the record of one edit. Fields that the edit omits are unset, so merging it keeps their values. */
export function createRating({ target, values }: RatingEdit, version: FieldVersion): Rating {
    return {
        trackId: target.ratingKey,
        title: target.originalTitle ?? target.title,
        artist: target.artist,
        album: target.album,
        durationMs: target.durationMs,
        catalogId: target.catalogId,
        stars: values.stars ?? UNRATED.stars,
        love: values.love ?? UNRATED.love,
        starsVersion: values.stars === undefined ? UNSET_VERSION : version,
        loveVersion: values.love === undefined ? UNSET_VERSION : version,
        updatedAt: version.updatedAt,
        deviceId: version.deviceId,
        syncState: 'local',
    };
}

/** Returns the target that edits `rating`, whether or not this device has its track. */
export function getRatingTarget({
    trackId,
    title,
    artist,
    album,
    durationMs,
    catalogId,
}: Rating): RatingTarget {
    return { ratingKey: trackId, title, artist, album, durationMs, catalogId };
}

/**
 * Returns the timestamp of a user's change: the clock, or just after the values that it replaces. A device
 * with a fast clock therefore cannot defeat a correction.
 */
export function computeEditTime(
    shown: Rating | undefined,
    values: Partial<RatingValues>,
    nowMs: number,
): number {
    const starsUpdatedAt = shown && values.stars !== undefined ? shown.starsVersion.updatedAt : 0;
    const loveUpdatedAt = shown && values.love !== undefined ? shown.loveVersion.updatedAt : 0;
    return Math.max(nowMs, starsUpdatedAt + 1, loveUpdatedAt + 1);
}

/** With sync off, a stored dislike is kept but shown nowhere. */
export function getVisibleLove(love: Love, isSyncEnabled: boolean): Love {
    return love === 'dislike' && !isSyncEnabled ? 'none' : love;
}

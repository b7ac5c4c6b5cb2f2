import { isIntegerUpTo } from '../validation/guards';
import { MAX_STARS, type FieldVersion, type Rating } from './rating';

/** A rating as sync and backup files hold it. */
export type PortableRating = Omit<Rating, 'syncState'>;

type UncheckedFields<Shape> = Partial<Record<keyof Shape, unknown>>;

/** The largest value that `Date` accepts. */
const MAX_TIMESTAMP = 8.64e15;

/** Hermes would otherwise look up these globals for each record. */
const { isFinite } = Number;
const INHERITED_PROPERTIES = Object.prototype;

export function toPortableRating({ syncState, ...portableRating }: Rating): PortableRating {
    return portableRating;
}

function isOptionalText(value: unknown): boolean {
    return value === null || typeof value === 'string';
}

function isFieldVersion(value: unknown): boolean {
    const version: UncheckedFields<FieldVersion> = value ?? {};
    return isIntegerUpTo(version.updatedAt, MAX_TIMESTAMP) && typeof version.deviceId === 'string';
}

/** Rating keys index plain objects, so the name of an inherited property cannot be one. */
export function isRatingKey(value: unknown): boolean {
    return typeof value === 'string' && value !== '' && !(value in INHERITED_PROPERTIES);
}

/** Validates a record from a file. It runs 100,000 times in a first sync, which rules out a schema library. */
export function isPortableRating(value: unknown): value is PortableRating {
    const rating: UncheckedFields<PortableRating> = value ?? {};
    return (
        isRatingKey(rating.trackId) &&
        typeof rating.title === 'string' &&
        isOptionalText(rating.artist) &&
        isOptionalText(rating.album) &&
        isOptionalText(rating.catalogId) &&
        (rating.durationMs === null || isFinite(rating.durationMs)) &&
        isIntegerUpTo(rating.stars, MAX_STARS) &&
        (rating.love === 'none' || rating.love === 'love' || rating.love === 'dislike') &&
        isFieldVersion(rating) &&
        isFieldVersion(rating.starsVersion) &&
        isFieldVersion(rating.loveVersion)
    );
}

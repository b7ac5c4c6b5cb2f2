import { MAX_STARS, type Love, type RatingValues } from '../ratings/rating';
import { isIntegerUpTo } from '../validation/guards';

export interface SharedItem extends RatingValues {
    title: string;
    /** Empty if the track has no artist. */
    artist: string;
}

/** All that a link or a share file holds. */
export interface Share {
    label: string;
    items: SharedItem[];
}

export interface DecodedShare extends Share {
    /** Derived from the content, so the same share always has the same id. */
    id: string;
}

/** A share that the user saved. */
export interface SharedList extends DecodedShare {
    receivedAt: number;
}

/** In UTF-16 code units. It keeps a stored chunk of items below the 2 MB that Android can read back. */
export const MAX_SHARED_TEXT_LENGTH = 500;

export const MIN_FAVORITE_STARS = 4;

/** The payload stores the index. */
export const LOVE_BY_INDEX: readonly Love[] = ['none', 'love', 'dislike'];

export function isSharedText(value: unknown): value is string {
    return typeof value === 'string' && value.length <= MAX_SHARED_TEXT_LENGTH;
}

/** Validates an item from a payload or a backup, without a schema library: it can run 100,000 times. */
export function isSharedItem(value: unknown): value is SharedItem {
    const { title, artist, stars, love }: Partial<Record<keyof SharedItem, unknown>> = value ?? {};
    return (
        isSharedText(title) &&
        isSharedText(artist) &&
        isIntegerUpTo(stars, MAX_STARS) &&
        LOVE_BY_INDEX.includes(love as Love)
    );
}

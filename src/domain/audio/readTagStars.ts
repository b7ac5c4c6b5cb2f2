import { convertToStars } from '../ratings/convertToStars';
import { MAX_STARS } from '../ratings/rating';
import type { NativeTag } from './nativeTags';

/** The lowest POPM rating byte of 1, 2, 3, 4 and 5 stars. */
const POPM_THRESHOLDS = [1, 32, 96, 160, 224];

/** Accepts a decimal comma. */
export function parseDecimal(value: unknown): number {
    return Number(String(value).replace(',', '.'));
}

function convertTagToStars({ name, value }: NativeTag): number {
    switch (name) {
        case 'POPM':
            return POPM_THRESHOLDS.filter((threshold) => (value as { rating: number }).rating >= threshold)
                .length;
        case 'RATING':
        case 'RATE':
            return convertToStars(parseDecimal(value));
        case 'FMPS_RATING':
            return convertToStars(Math.min(1, parseDecimal(value)) * MAX_STARS);
        default:
            return 0;
    }
}

/** Returns the first non-zero rating. music-metadata's own conversion assumes one scale for every tag type. */
export function readTagStars(tags: readonly NativeTag[]): number {
    return tags.map(convertTagToStars).find((stars) => stars > 0) ?? 0;
}

import { MAX_STARS } from './rating';

const PERCENT_PER_STAR = 20;

/**
 * Converts another program's rating: up to 5 is stars, and above 5 is a percentage. Half stars round up.
 * A negative or non-numeric `value` is unrated.
 */
export function convertToStars(value: number): number {
    if (!Number.isFinite(value) || value <= 0) {
        return 0;
    }
    const stars = value <= MAX_STARS ? value : value / PERCENT_PER_STAR;
    return Math.min(MAX_STARS, Math.max(1, Math.round(stars)));
}

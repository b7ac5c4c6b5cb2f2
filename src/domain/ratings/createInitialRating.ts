import {
    computeEditTime,
    createRating,
    INITIAL_UPDATED_AT,
    isInitialVersion,
    UNRATED,
    type Rating,
    type RatingEdit,
    type RatingValues,
} from './rating';

/** Tells whether `field` has no value and the user has not cleared it. */
export function isFieldUnset(shown: Rating | undefined, field: keyof RatingValues): boolean {
    return !shown || (shown[field] === UNRATED[field] && isInitialVersion(shown[`${field}Version`]));
}

/** Builds the record that fills the unset fields of `shown` from `edit`, or `null` if it would fill none. */
export function createInitialRating(
    edit: RatingEdit,
    shown: Rating | undefined,
    deviceId: string,
): Rating | null {
    const { stars, love } = edit.values;
    const values = {
        stars: stars !== UNRATED.stars && isFieldUnset(shown, 'stars') ? stars : undefined,
        love: love !== UNRATED.love && isFieldUnset(shown, 'love') ? love : undefined,
    };
    if (values.stars === undefined && values.love === undefined) {
        return null;
    }
    const updatedAt = computeEditTime(shown, values, INITIAL_UPDATED_AT);
    return createRating({ target: edit.target, values }, { updatedAt, deviceId });
}

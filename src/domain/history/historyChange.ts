import {
    getVisibleLove,
    type FieldVersion,
    type Love,
    type Rating,
    type RatingChange,
    type RatingValues,
} from '../ratings/rating';

/** A number is a value of `stars`, and a string a value of `love`. */
export type FieldValue = number | Love;

/** The change of one field of one rating. */
export interface HistoryChange {
    ratingKey: string;
    previous: FieldValue;
    current: FieldValue;
    updatedAt: number;
}

export function toRatingValues(value: FieldValue): Partial<RatingValues> {
    return typeof value === 'number' ? { stars: value } : { love: value };
}

function getFieldVersion(rating: Rating, value: FieldValue): FieldVersion {
    return typeof value === 'number' ? rating.starsVersion : rating.loveVersion;
}

/** Lists the fields whose shown value changed. A newer timestamp alone is not history. */
export function listHistoryChanges(ratingChanges: readonly RatingChange[]): HistoryChange[] {
    const changes: HistoryChange[] = [];

    function addChange(rating: Rating, previous: FieldValue, current: FieldValue): void {
        if (previous !== current) {
            changes.push({
                ratingKey: rating.trackId,
                previous,
                current,
                updatedAt: getFieldVersion(rating, current).updatedAt,
            });
        }
    }

    for (const { rating, previous, current } of ratingChanges) {
        addChange(rating, previous.stars, current.stars);
        addChange(rating, previous.love, current.love);
    }
    return changes;
}

/** Tells whether the field of `change` has been set again since. */
export function isSuperseded(change: HistoryChange, shown: Rating): boolean {
    return getFieldVersion(shown, change.current).updatedAt !== change.updatedAt;
}

export function getVisibleValue(value: FieldValue, isSyncEnabled: boolean): FieldValue {
    return typeof value === 'number' ? value : getVisibleLove(value, isSyncEnabled);
}

/** With sync off, setting or clearing a dislike shows no difference. */
export function isChangeVisible({ previous, current }: HistoryChange, isSyncEnabled: boolean): boolean {
    return getVisibleValue(previous, isSyncEnabled) !== getVisibleValue(current, isSyncEnabled);
}

import { getEntry, listValues, updateEntries, type ShardedMap } from '@/domain/collections/shardedMap';
import { classifyLibraryStars } from '@/domain/ratings/classifyLibraryStars';
import { createInitialRating } from '@/domain/ratings/createInitialRating';
import { deriveRatingLinks } from '@/domain/ratings/deriveRatingLinks';
import {
    computeEditTime,
    createRating,
    isInitialVersion,
    UNRATED,
    type Love,
    type Rating,
    type RatingValues,
} from '@/domain/ratings/rating';
import { mergeIntoIndex, type RatingIndex } from '@/domain/sync/ratingIndex';
import { selectShownRating } from '@/store/ratings/selectors';
import type { DesktopState } from './desktopState';
import type { DesktopTrack, RatingField, TrackChange } from './libraries/DesktopLibrary';

export interface SyncPlan {
    /** All records, with the library's changes merged in. */
    ratings: ShardedMap<Rating>;
    cloudChanges: TrackChange[];
    libraryChanges: TrackChange[];
}

/** Love follows the rule for stars, in which 0 means no value. */
const LOVE_NUMBERS: Record<Love, number> = { none: 0, love: 1, dislike: 2 };

function getFieldNumber(values: RatingValues, field: RatingField): number {
    return field === 'stars' ? values.stars : LOVE_NUMBERS[values.love];
}

function pickFields(values: RatingValues, fields: readonly RatingField[]): Partial<RatingValues> {
    return Object.fromEntries(fields.map((field) => [field, values[field]]));
}

function wasSetByUser(shown: Rating | undefined, field: RatingField): shown is Rating {
    return shown !== undefined && !isInitialVersion(shown[`${field}Version`]);
}

function wasChangedInLibrary(
    track: DesktopTrack,
    field: RatingField,
    shown: Rating | undefined,
    lastValues: RatingValues,
): boolean {
    const classification = classifyLibraryStars({
        libraryStars: getFieldNumber(track.values, field),
        lastLibraryStars: getFieldNumber(lastValues, field),
        // Another device's initial value is no change by the user, so it does not block this one.
        stars: getFieldNumber(wasSetByUser(shown, field) ? shown : lastValues, field),
    });
    return classification === 'change';
}

/** Builds the records of a track's library values: initial values for unset fields, and changes stamped now. */
function createLibraryRatings(
    track: DesktopTrack,
    fields: readonly RatingField[],
    shown: Rating | undefined,
    { deviceId, lastLibraryValues }: DesktopState,
): Rating[] {
    const initialRating = createInitialRating({ target: track, values: track.values }, shown, deviceId);
    const ratings = initialRating ? [initialRating] : [];
    const lastValues = lastLibraryValues[track.id];
    const changedFields = fields.filter(
        (field) => lastValues && wasChangedInLibrary(track, field, shown, lastValues),
    );
    if (changedFields.length > 0) {
        const values = pickFields(track.values, changedFields);
        const updatedAt = computeEditTime(shown, values, Date.now());
        ratings.push(createRating({ target: track, values }, { updatedAt, deviceId }));
    }
    return ratings;
}

/** Returns one change if any of `fields` differs, and otherwise none. */
function diffFields(
    track: DesktopTrack,
    fields: readonly RatingField[],
    previous = UNRATED,
    current = UNRATED,
): TrackChange[] {
    const changedFields = fields.filter((field) => previous[field] !== current[field]);
    return changedFields.length > 0 ? [{ track, previous, values: pickFields(current, changedFields) }] : [];
}

export function mergeIntoMap(map: ShardedMap<Rating>, ratings: readonly Rating[]): ShardedMap<Rating> {
    const index: RatingIndex = new Map();
    mergeIntoIndex(
        index,
        ratings.flatMap(({ trackId }) => getEntry(map, trackId) ?? []),
    );
    mergeIntoIndex(index, ratings);
    return updateEntries(map, [...index]);
}

/** Compares the library's `fields` with the records of `state`, and lists what each side lacks. */
export async function planSync(
    state: DesktopState,
    tracks: readonly DesktopTrack[],
    fields: readonly RatingField[],
): Promise<SyncPlan> {
    const ratingLinks = await deriveRatingLinks(listValues(state.ratings), tracks);
    const getShown = (ratings: ShardedMap<Rating>, track: DesktopTrack) =>
        selectShownRating({ ratings, ratingLinks }, track.ratingKey);

    const libraryRatings = tracks.flatMap((track) =>
        createLibraryRatings(track, fields, getShown(state.ratings, track), state),
    );
    const ratings = mergeIntoMap(state.ratings, libraryRatings);
    return {
        ratings,
        cloudChanges: tracks.flatMap((track) => {
            const shown = getShown(ratings, track);
            // Of several copies of a track, only those whose value won are listed.
            const sentFields = fields.filter((field) => shown?.[field] === track.values[field]);
            return diffFields(track, sentFields, getShown(state.ratings, track), shown);
        }),
        libraryChanges: tracks.flatMap((track) => {
            const shown = getShown(ratings, track);
            // An initial value is never written over the library's own rating.
            const writableFields = fields.filter(
                (field) => track.values[field] === UNRATED[field] || wasSetByUser(shown, field),
            );
            return diffFields(track, writableFields, track.values, shown);
        }),
    };
}

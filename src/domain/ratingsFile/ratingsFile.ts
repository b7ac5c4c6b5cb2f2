import type { RatingValues } from '../ratings/rating';
import type { TrackIdentity } from '../tracks/track';
import { RefusalError } from '../validation/RefusalError';

export const MAX_RATINGS_FILE_SIZE = 500e6;
export const MAX_RATINGS_FILE_TRACK_COUNT = 250_000;

/** One track of a Library.xml or one row of a CSV file. */
export interface ImportedRating extends RatingValues, Omit<TrackIdentity, 'catalogId'> {
    /** The `key` cell or the `Persistent ID`. It identifies a track only in the library that wrote it. */
    ratingKey: string | null;
}

/** Takes the text of a file in consecutive chunks. Both functions throw a `RatingsFileError`. */
export interface RatingsParser {
    write(text: string): void;
    end(): void;
}

export type RatingsFileErrorReason =
    | 'encoding'
    | 'unreadable'
    | 'noHeader'
    | 'malformedRow'
    | 'invalidStars'
    | 'invalidLove'
    | 'tooLarge'
    | 'tooManyTracks';

export interface CsvLocation {
    /** Counted from 1, as a spreadsheet does. */
    rowNumber: number;
    cell?: string;
}

export class RatingsFileError extends RefusalError<RatingsFileErrorReason> {
    readonly location: CsvLocation | undefined;

    constructor(reason: RatingsFileErrorReason, message: string, location?: CsvLocation) {
        super(reason, message);
        this.location = location;
    }
}

export function assertRatingsFileSize(size: number): void {
    if (size > MAX_RATINGS_FILE_SIZE) {
        throw new RatingsFileError('tooLarge', `size ${size} exceeds ${MAX_RATINGS_FILE_SIZE} bytes`);
    }
}

export function hasRatingValue({ stars, love }: RatingValues): boolean {
    return stars > 0 || love !== 'none';
}

import type { RatingValues } from '@/domain/ratings/rating';
import type { Track } from '@/domain/tracks/track';

export type RatingField = keyof RatingValues;

export interface DesktopTrack extends Track {
    /** Names the track in the command's output. */
    label: string;
    /** The library's own rating. */
    values: RatingValues;
}

export interface TrackChange {
    track: DesktopTrack;
    previous: RatingValues;
    /** The fields that differ from `previous`. */
    values: Partial<RatingValues>;
}

export interface LibraryFailure extends Pick<DesktopTrack, 'id' | 'label'> {
    message: string;
}

export interface LibraryScan {
    tracks: DesktopTrack[];
    failures: LibraryFailure[];
}

/** A track that fails does not stop the others. `onProgress` gets a number from 0 to 1. */
export interface DesktopLibrary {
    /** The fields that the library can store. */
    fields: readonly RatingField[];
    readTracks(onProgress: (fraction: number) => void): Promise<LibraryScan>;
    writeChanges(
        changes: readonly TrackChange[],
        onProgress: (fraction: number) => void,
    ): Promise<LibraryFailure[]>;
}

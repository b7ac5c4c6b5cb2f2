import { isLibraryTrackId, type Track } from '../tracks/track';

export const SOURCE_FILTERS = ['library', 'files', 'both'] as const;

/** `files` stands for imported audio and MIDI files. */
export type SourceFilter = (typeof SOURCE_FILTERS)[number];

export function matchesSource(track: Track, source: SourceFilter): boolean {
    return source === 'both' || isLibraryTrackId(track.id) === (source === 'library');
}

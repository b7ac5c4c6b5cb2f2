import { importedTracksStored } from '../importedTracks/slice';
import { applyInitialRatings } from '../ratings/thunks';
import { flushStorage } from '../storage/thunks';
import { selectAllTracks } from '../tracks/selectors';
import type { AppDispatch, RootState } from '../types';
import type { NewTrack } from './createTrackFromFile';

const MIN_FLUSH_INTERVAL_MS = 1000;
const FLUSH_INTERVAL_MS_PER_TRACK = 0.2;

export interface TrackBuffer {
    addTrack(newTrack: NewTrack): void;
    flushTracks(): void;
}

/**
 * Stores new tracks at intervals that grow with the library, because each change indexes all of it again.
 * A kill loses no buffered track: its file is in place, and the next launch adopts it.
 */
export function createTrackBuffer(dispatch: AppDispatch, state: RootState): TrackBuffer {
    const flushIntervalMs = Math.max(
        MIN_FLUSH_INTERVAL_MS,
        selectAllTracks(state).length * FLUSH_INTERVAL_MS_PER_TRACK,
    );
    const bufferedTracks: NewTrack[] = [];
    let flushedAt = Date.now();

    function flushTracks(): void {
        const newTracks = bufferedTracks.splice(0);
        if (newTracks.length > 0) {
            const edits = newTracks.map(({ track, tagStars }) => ({
                target: track,
                values: { stars: tagStars },
            }));
            dispatch(importedTracksStored(newTracks.map(({ track }) => track)));
            dispatch(applyInitialRatings(edits, 'tags'));
            dispatch(flushStorage());
        }
        flushedAt = Date.now();
    }

    return {
        addTrack(newTrack) {
            bufferedTracks.push(newTrack);
            if (Date.now() - flushedAt >= flushIntervalMs) {
                flushTracks();
            }
        },
        flushTracks,
    };
}

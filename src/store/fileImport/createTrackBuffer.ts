import { importedTracksStored } from '../importedTracks/slice';
import { applyInitialRatings } from '../ratings/thunks';
import { flushStorage } from '../storage/thunks';
import type { AppDispatch } from '../types';
import type { NewTrack } from './createTrackFromFile';

const FLUSH_INTERVAL_MS = 1000;

export interface TrackBuffer {
    addTrack(newTrack: NewTrack): void;
    flushTracks(): void;
}

/**
 * Stores new tracks at most once a second, because each change sorts the track lists again. A kill loses no
 * buffered track: its file is in place, and the next launch adopts it.
 */
export function createTrackBuffer(dispatch: AppDispatch): TrackBuffer {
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
            if (Date.now() - flushedAt >= FLUSH_INTERVAL_MS) {
                flushTracks();
            }
        },
        flushTracks,
    };
}

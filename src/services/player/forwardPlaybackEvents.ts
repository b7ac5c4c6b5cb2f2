import TrackPlayer, { Event, type Track } from 'react-native-track-player';
import type { PlayerEvent, QueueEntry } from './Player';

/** track-player returns a track's custom fields in its events. */
export interface NativeTrack extends Track, QueueEntry {
    /** Grows with each added track, which tells an automatic advance from the result of a command. */
    sequenceNumber: number;
}

/** What the last commands requested. It decides which native events are passed on. */
export interface CommandState {
    activeSequenceNumber: number;
    isPaused: boolean;
    ignoresErrors: boolean;
}

/** Passes the progress and the state changes of the native player to `emit`. */
export function forwardPlaybackEvents(state: CommandState, emit: (event: PlayerEvent) => void): void {
    TrackPlayer.addEventListener(Event.PlaybackActiveTrackChanged, (event) => {
        const track = event.track as NativeTrack | undefined;
        if (track && track.sequenceNumber > state.activeSequenceNumber) {
            state.activeSequenceNumber = track.sequenceNumber;
            emit({ type: 'advanced', entry: { trackId: track.trackId, queueIndex: track.queueIndex } });
        }
    });
    TrackPlayer.addEventListener(Event.PlaybackQueueEnded, () => emit({ type: 'ended' }));
    TrackPlayer.addEventListener(Event.PlaybackError, ({ message }) => {
        if (!state.ignoresErrors) {
            emit({ type: 'failed', message });
        }
    });
    TrackPlayer.addEventListener(Event.PlaybackProgressUpdated, ({ position }) => {
        // iOS reports 0 while a track loads, before the seek that it has deferred.
        if (position > 0) {
            emit({ type: 'progress', positionMs: Math.round(position * 1000) });
        }
    });
    TrackPlayer.addEventListener(Event.PlaybackPlayWhenReadyChanged, ({ playWhenReady }) => {
        const emitChange = () => emit({ type: 'playingChanged', isPlaying: playWhenReady });
        // iOS resumes at the end of an interruption, even if the user had paused before it.
        if (playWhenReady && state.isPaused) {
            TrackPlayer.pause().catch(emitChange);
        } else {
            emitChange();
        }
    });
}

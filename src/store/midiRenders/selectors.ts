import { getFollowingIndex } from '@/domain/queue/queue';
import type { Track } from '@/domain/tracks/track';
import { selectQueuedTrack } from '../queue/selectors';
import { selectCurrentBank } from '../soundBanks/slice';
import type { RootState } from '../types';

const NO_AUDIO_PATHS: Record<string, string> = {};

/** The audio that is ready for the selected bank, by track id. */
export function selectRenderedAudioPaths(state: RootState): Record<string, string> {
    return state.midiRenders.audioPaths[selectCurrentBank(state).id] ?? NO_AUDIO_PATHS;
}

export function selectRenderedAudioPath(state: RootState, track: Track): string | null {
    return selectRenderedAudioPaths(state)[track.id] ?? null;
}

/** The progress of the render that playback of the current `track` waits for, or `null` if it does not wait. */
export function selectPreparedFraction(state: RootState, track: Track): number | null {
    return state.playback.loadStatus === 'loading' ? (state.midiRenders.progress[track.id] ?? null) : null;
}

/** The next track of the queue, if it is MIDI. */
export function selectNextMidiTrack(state: RootState): Track | undefined {
    const { queue } = state;
    const nextIndex = getFollowingIndex(queue, queue.currentIndex, queue.repeatMode);
    const track = nextIndex === null ? undefined : selectQueuedTrack(state, nextIndex);
    return track?.source === 'midi' ? track : undefined;
}

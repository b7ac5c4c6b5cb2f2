// SKELETON(midi): not implemented yet.
import type { Track } from '@/domain/tracks/track';
import type { RootState } from '../types';

export function selectRenderedAudioPaths(state: RootState): Record<string, string> {
    return state.midiRenders;
}

export function selectRenderedAudioPath(state: RootState, track: Track): string | null {
    return selectRenderedAudioPaths(state)[track.id] ?? null;
}

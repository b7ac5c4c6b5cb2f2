// SKELETON(midi): not implemented yet.
import type { Track } from '@/domain/tracks/track';
import type { AppThunk } from '../types';

/** Resolves once `selectRenderedAudioPath` has the audio of `track` for the selected bank. */
export function renderMidiTrack(_track: Track, _signal: AbortSignal): AppThunk<Promise<void>> {
    return async () => undefined;
}

import { isLibraryTrackId, type Track } from '@/domain/tracks/track';
import { libraryTrackDurationMeasured } from '../library/slice';
import { selectCurrentBank } from '../soundBanks/slice';
import { removeBankIfMissing } from '../soundBanks/thunks';
import type { AppThunk } from '../types';
import { loadRenderedAudio } from './renderCache';
import { selectRenderedAudioPath } from './selectors';
import { renderEnded, renderProgressed, renderStored } from './slice';
import { withMidiPath } from './withMidiPath';

function measureDuration(track: Track, midiPath: string): AppThunk<Promise<number>> {
    return async (dispatch, _getState, { midiRenderer }) => {
        const inspection = await midiRenderer.inspectMidiFile(midiPath);
        if ('refusal' in inspection) {
            throw new Error(`The MIDI file of trackId ${track.id} was refused: ${inspection.refusal}`);
        }
        const { durationMs } = inspection.info;
        if (isLibraryTrackId(track.id) && track.durationMs !== durationMs) {
            dispatch(libraryTrackDurationMeasured({ trackId: track.id, durationMs }));
        }
        return durationMs;
    };
}

/** Resolves once `selectRenderedAudioPath` has the audio of `track` for the selected bank. */
export function renderMidiTrack(track: Track, signal: AbortSignal): AppThunk<Promise<void>> {
    return (dispatch, getState, { fileSystem }) =>
        withMidiPath(fileSystem, track, async (midiPath) => {
            const trackId = track.id;
            const durationMs = await dispatch(measureDuration(track, midiPath));
            const reportProgress = (fraction: number) => dispatch(renderProgressed({ trackId, fraction }));
            try {
                // It repeats if the user selects another bank meanwhile.
                do {
                    await dispatch(removeBankIfMissing(selectCurrentBank(getState())));
                    const bank = selectCurrentBank(getState());
                    const path = await dispatch(
                        loadRenderedAudio({ midiPath, durationMs, bank, signal, reportProgress }),
                    );
                    dispatch(renderStored({ bankId: bank.id, trackId, path }));
                } while (selectRenderedAudioPath(getState(), track) === null);
            } finally {
                dispatch(renderEnded(trackId));
            }
        });
}

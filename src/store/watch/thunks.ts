import type { Track } from '@/domain/tracks/track';
import { t } from '@/i18n';
import type { WatchEvent } from '@/services/watch/Watch';
import { selectCompanionTrack } from '../companion/selectors';
import { selectRenderedAudioPath } from '../midiRenders/selectors';
import { renderMidiTrack } from '../midiRenders/thunks';
import { noticeShown } from '../notice/slice';
import { runRemoteCommand } from '../playback/thunks';
import { selectTrack } from '../tracks/selectors';
import type { AppThunk } from '../types';
import { selectIsOnWatch } from '../watchFiles/slice';
import {
    operationCancelled,
    removalRequested,
    transferFailed,
    transferProgressed,
    watchStatusReported,
} from './slice';

function reportTransferFailure(trackId: string, cause: unknown): AppThunk {
    return (dispatch, getState, { logger }) => {
        logger.warn(`Sending track ${trackId} to the watch failed`, cause);
        const track = selectTrack(getState(), trackId);
        if (track && !selectIsOnWatch(getState(), trackId)) {
            dispatch(transferFailed(trackId));
            dispatch(noticeShown(t('watch.sendFailed', { title: track.title })));
        }
    };
}

/** Renders `track` if it is MIDI, and hands its audio to the system. */
export function startTransfer(track: Track, signal: AbortSignal): AppThunk<Promise<void>> {
    return async (dispatch, getState, { watch }) => {
        const isMidi = track.source === 'midi';
        try {
            if (isMidi) {
                await dispatch(renderMidiTrack(track, signal));
            }
            if (signal.aborted) {
                return;
            }
            const path = isMidi ? selectRenderedAudioPath(getState(), track) : track.fileUri;
            if (path === null) {
                throw new Error(`Track ${track.id} has no audio file`);
            }
            const needsConversion = isMidi || track.format === 'flac';
            await watch.sendFile({ track: selectCompanionTrack(getState(), track), path, needsConversion });
        } catch (error) {
            if (!signal.aborted) {
                dispatch(reportTransferFailure(track.id, error));
            }
        }
    };
}

export function cancelTransfer(trackId: string): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { watch, logger }) => {
        // In this order, a progress report that is already in transit cannot restore the operation.
        await watch
            .cancelTransfer(trackId)
            .catch((error) => logger.warn(`Cancelling the transfer of track ${trackId} failed`, error));
        dispatch(operationCancelled(trackId));
    };
}

export function removeFromWatch(track: Track): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { watch, logger }) => {
        dispatch(removalRequested(track.id));
        try {
            await watch.removeFile(track.id);
        } catch (error) {
            logger.warn(`Removing track ${track.id} from the watch failed`, error);
            dispatch(operationCancelled(track.id));
            dispatch(noticeShown(t('watch.removeFailed', { title: track.title })));
        }
    };
}

export function handleWatchEvent(event: WatchEvent): AppThunk {
    return (dispatch, getState) => {
        switch (event.type) {
            case 'status':
                dispatch(watchStatusReported(event.status));
                break;
            case 'transferProgress':
                // The acknowledgement can overtake the last progress report.
                if (!selectIsOnWatch(getState(), event.trackId)) {
                    dispatch(transferProgressed(event));
                }
                break;
            case 'transferFailure':
                dispatch(reportTransferFailure(event.trackId, event.message));
                break;
            case 'command':
                dispatch(runRemoteCommand(event.command));
                break;
        }
    };
}

import { t } from '@/i18n';
import { deleteTemporaryFiles } from '@/services/fileSystem/temporaryFiles';
import { recoverFromBackup } from '../backup/thunks';
import { selectIsLibrarySettled } from '../library/selectors';
import { appLaunched, appStarted } from '../lifecycle/actions';
import { selectIsInForeground, urlReceived } from '../lifecycle/slice';
import { selectIsPlaying } from '../playback/slice';
import { resumePlayback } from '../playback/thunks';
import { selectCurrentTrack } from '../queue/selectors';
import { playTracks } from '../queue/thunks';
import { playLaunchSchedule } from '../schedules/thunks';
import { storageOpened } from '../storage/slice';
import { openStorage } from '../storage/thunks';
import { selectAllTracks, selectIsTrackPlayable } from '../tracks/selectors';
import type { AppThunk, RootState, StartListening } from '../types';
import { waitForState } from '../waitForState';

function selectIsAutoplayReady(state: RootState): boolean {
    const needsScan = state.settings.autoplay === 'shuffleAll' || !selectCurrentTrack(state);
    return !needsScan || selectIsLibrarySettled(state);
}

function startAutoplay(): AppThunk {
    return (dispatch, getState) => {
        const state = getState();
        if (state.lifecycle.hasReceivedUrl || selectIsPlaying(state)) {
            return;
        }
        if (state.settings.autoplay === 'resume') {
            dispatch(resumePlayback());
        } else if (state.settings.autoplay === 'shuffleAll') {
            const tracks = selectAllTracks(state).filter((track) => selectIsTrackPlayable(state, track));
            dispatch(playTracks(tracks, { sourceName: t('player.allMusic'), shuffle: true }));
        }
    };
}

function openLaunchUrl(): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { appLifecycle, logger }) => {
        const launchUrl = await appLifecycle.getLaunchUrl().catch((error) => {
            logger.warn('Reading the launch URL failed', error);
            return null;
        });
        if (launchUrl !== null) {
            dispatch(urlReceived(launchUrl));
        }
    };
}

/** The launch sequence: open storage, recover from a backup, then act on what the app was opened for. */
export function addLaunchListeners(startListening: StartListening): void {
    startListening({
        actionCreator: appLaunched,
        effect: (_action, { dispatch }) => dispatch(openStorage()),
    });

    startListening({
        actionCreator: storageOpened,
        effect: async (_action, { dispatch, extra: { fileSystem, logger } }) => {
            await deleteTemporaryFiles(fileSystem).catch((error) =>
                logger.warn('Deleting temporary files failed', error),
            );
            await dispatch(recoverFromBackup()).catch((error) =>
                logger.warn('Recovery from a backup failed', error),
            );
            dispatch(appStarted());
        },
    });

    startListening({
        actionCreator: appStarted,
        effect: async (_action, listener) => {
            // A watch message or a notification can start the process long before the user opens the app.
            await waitForState(listener, selectIsInForeground);
            await listener.dispatch(openLaunchUrl());
            const wasOpenedBySchedule = await listener.dispatch(playLaunchSchedule());
            if (!wasOpenedBySchedule) {
                await waitForState(listener, selectIsAutoplayReady);
                listener.dispatch(startAutoplay());
            }
        },
    });
}

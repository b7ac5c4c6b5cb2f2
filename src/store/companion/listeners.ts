import { createAction, isAnyOf } from '@reduxjs/toolkit';
import { createTaskQueue } from '@/domain/async/createTaskQueue';
import { appForegrounded, appStarted } from '../lifecycle/actions';
import { selectHasStarted } from '../lifecycle/slice';
import { matchStateChange } from '../matchStateChange';
import { selectIsPlaying } from '../playback/slice';
import { selectCurrentTrack } from '../queue/selectors';
import { writeErrorChanged } from '../storage/slice';
import type { StartListening } from '../types';
import { createSnapshotPublisher } from './createSnapshotPublisher';
import { addRemoteRatingListeners } from './remoteRatingListeners';
import { applyQueuedEvents } from './thunks';

const eventQueued = createAction('companion/eventQueued');

/** Keeps the widget and the watch current, and takes in the ratings that are made outside the app. */
export function addCompanionListeners(startListening: StartListening): void {
    const publishSnapshot = createSnapshotPublisher();
    const enqueueTask = createTaskQueue();

    startListening({
        actionCreator: appStarted,
        effect: (_action, { dispatch, extra }) => {
            extra.companion.subscribeToEvents(() => {
                dispatch(eventQueued());
            });
        },
    });

    startListening({
        predicate: matchStateChange(
            selectHasStarted,
            selectIsPlaying,
            (state) => state.ratings,
            (state) => state.ratingLinks,
            selectCurrentTrack,
        ),
        effect: async (_action, { dispatch, getState }) => {
            if (selectHasStarted(getState())) {
                await dispatch(publishSnapshot());
            }
        },
    });

    startListening({
        matcher: isAnyOf(appStarted, appForegrounded, eventQueued, writeErrorChanged),
        effect: (_action, { dispatch, getState, extra }) =>
            enqueueTask(async () => {
                const eventIds = selectHasStarted(getState()) ? await dispatch(applyQueuedEvents()) : [];
                if (eventIds.length > 0) {
                    // The widget draws queued events over the snapshot: deleting first would show the old rating.
                    await dispatch(publishSnapshot());
                    await extra.companion.deleteEvents(eventIds);
                }
            }),
    });

    addRemoteRatingListeners(startListening);
}

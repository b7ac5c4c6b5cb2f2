import type { Love } from '@/domain/ratings/rating';
import type { PlayerEvent } from '@/services/player/Player';
import { appStarted } from '../lifecycle/actions';
import { matchStateChange } from '../matchStateChange';
import { selectIsTrackLoaded } from '../playback/slice';
import { selectCurrentTrack } from '../queue/selectors';
import { selectVisibleLove } from '../ratings/selectors';
import { setStars, toggleLove } from '../ratings/tapThunks';
import { selectIsSyncEnabled } from '../settings/slice';
import type { AppThunk, RootState, StartListening } from '../types';

function selectCurrentLove(state: RootState): Love {
    const track = selectCurrentTrack(state);
    return track ? selectVisibleLove(state, track.ratingKey) : 'none';
}

function handleRemoteRating(event: Extract<PlayerEvent, { type: 'remoteStars' | 'remoteLove' }>): AppThunk {
    return (dispatch, getState) => {
        const track = selectCurrentTrack(getState());
        if (!track) {
            return;
        }
        if (event.type === 'remoteStars') {
            dispatch(setStars(track, event.stars));
        } else if (event.love === 'love' || selectIsSyncEnabled(getState())) {
            dispatch(toggleLove(track, event.love));
        }
    };
}

/** Connects the rating controls of the lock screen, a headset or a car. */
export function addRemoteRatingListeners(startListening: StartListening): void {
    startListening({
        actionCreator: appStarted,
        effect: (_action, { dispatch, extra }) => {
            extra.player.subscribe((event) => {
                if (event.type === 'remoteStars' || event.type === 'remoteLove') {
                    dispatch(handleRemoteRating(event));
                }
            });
        },
    });

    startListening({
        predicate: matchStateChange(selectIsTrackLoaded, selectIsSyncEnabled, selectCurrentLove),
        effect: (_action, { getState, extra }) =>
            extra.player.setFeedbackControls({
                love: selectCurrentLove(getState()),
                canDislike: selectIsSyncEnabled(getState()),
            }),
    });
}

import { selectCurrentTrack } from '../queue/selectors';
import { selectStars } from '../ratings/selectors';
import { ratingsChanged } from '../ratings/slice';
import type { StartListening } from '../types';
import { selectCanContinueQuickRate } from './selectors';
import { recordQuickRateStep } from './thunks';

/** Stars that the widget or the watch gives the current excerpt count like a tap in Quick Rate. */
export function addQuickRateListeners(startListening: StartListening): void {
    startListening({
        actionCreator: ratingsChanged,
        effect: ({ payload: { origin, batchId } }, { dispatch, getState, getOriginalState }) => {
            const state = getState();
            const track = selectCurrentTrack(state);
            const isFromCompanion = origin === 'widget' || origin === 'watch';
            if (!track || !isFromCompanion || !selectCanContinueQuickRate(state)) {
                return;
            }
            const stars = selectStars(state, track.ratingKey);
            if (stars > 0 && stars !== selectStars(getOriginalState(), track.ratingKey)) {
                dispatch(recordQuickRateStep(track, stars, batchId));
            }
        },
    });
}

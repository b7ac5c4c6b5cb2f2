import { convertEventToRating, parseRatingEvent, type RatingEvent } from '@/domain/companion/ratingEvent';
import type { QueuedEvent } from '@/services/companion/Companion';
import type { Logger } from '@/services/logger/Logger';
import { applyRatings } from '../ratings/thunks';
import { flushStorage } from '../storage/thunks';
import type { AppThunk } from '../types';

function parseValidEvents(queuedEvents: QueuedEvent[], logger: Logger): RatingEvent[] {
    return queuedEvents.flatMap(({ id, json }) => {
        try {
            return [parseRatingEvent(json)];
        } catch (error) {
            logger.warn(`Rating event ${id} is malformed`, error);
            return [];
        }
    });
}

/** Applies the queued events, and resolves with the ids that are safe to delete: none, unless stored. */
export function applyQueuedEvents(): AppThunk<Promise<string[]>> {
    return async (dispatch, getState, { companion, logger }) => {
        const queuedEvents = await companion.readEvents();
        if (queuedEvents.length === 0) {
            return [];
        }
        // The result is the same in any order, but the history should list the taps as they happened.
        const events = parseValidEvents(queuedEvents, logger).sort(
            (left, right) => left.updatedAt - right.updatedAt,
        );
        for (const event of events) {
            dispatch(applyRatings([convertEventToRating(event, getState().settings.deviceId)], event.origin));
        }
        const isStored = await dispatch(flushStorage());
        return isStored ? queuedEvents.map(({ id }) => id) : [];
    };
}

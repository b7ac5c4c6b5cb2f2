import { insertItems, moveItem, removeItem, shuffleItems } from '../collections/arrays';

export type RepeatMode = 'off' | 'all' | 'one';

export interface Queue {
    /** In playing order. A track can occur more than once. */
    trackIds: string[];
    currentIndex: number;
    isShuffled: boolean;
    /** The order to return to when shuffle is turned off. Empty while it is off. */
    unshuffledTrackIds: string[];
    /** The album, playlist or tab shown after "Playing from". */
    sourceName: string | null;
    /** Excerpts start a third of the way in, count as no play, and do not advance by themselves. */
    playsExcerpts: boolean;
}

export const EMPTY_QUEUE: Queue = {
    trackIds: [],
    currentIndex: 0,
    isShuffled: false,
    unshuffledTrackIds: [],
    sourceName: null,
    playsExcerpts: false,
};

function findUnshuffledIndex(queue: Queue, index: number): number {
    return queue.unshuffledTrackIds.indexOf(queue.trackIds[index] ?? '');
}

/** Puts the current track first and all others after it in random order. */
export function shuffleQueue(queue: Queue): Queue {
    const { trackIds, currentIndex } = queue;
    const otherTrackIds = shuffleItems(removeItem(trackIds, currentIndex));
    return {
        ...queue,
        trackIds: trackIds.slice(currentIndex, currentIndex + 1).concat(otherTrackIds),
        currentIndex: 0,
        isShuffled: true,
        unshuffledTrackIds: trackIds,
    };
}

export function unshuffleQueue(queue: Queue): Queue {
    return {
        ...queue,
        trackIds: queue.unshuffledTrackIds,
        currentIndex: Math.max(0, findUnshuffledIndex(queue, queue.currentIndex)),
        isShuffled: false,
        unshuffledTrackIds: [],
    };
}

export function insertIntoQueue(queue: Queue, addedIds: string[], position: 'next' | 'last'): Queue {
    const insertInto = (trackIds: string[], currentIndex: number) =>
        insertItems(trackIds, position === 'next' ? currentIndex + 1 : trackIds.length, addedIds);
    return {
        ...queue,
        trackIds: insertInto(queue.trackIds, queue.currentIndex),
        unshuffledTrackIds: queue.isShuffled
            ? insertInto(queue.unshuffledTrackIds, findUnshuffledIndex(queue, queue.currentIndex))
            : [],
    };
}

export function moveQueueEntry(queue: Queue, fromIndex: number, toIndex: number): Queue {
    const trackIds = moveItem(queue.trackIds, fromIndex, toIndex);
    if (fromIndex === queue.currentIndex) {
        return { ...queue, trackIds, currentIndex: toIndex };
    }
    const indexAfterRemoval = queue.currentIndex - (fromIndex < queue.currentIndex ? 1 : 0);
    return { ...queue, trackIds, currentIndex: indexAfterRemoval + (toIndex <= indexAfterRemoval ? 1 : 0) };
}

/**
 * Removes one entry. The entry after a removed current one becomes current; if there is none,
 * `currentIndex` is the length of the queue.
 */
export function removeQueueEntry(queue: Queue, index: number): Queue {
    return {
        ...queue,
        trackIds: removeItem(queue.trackIds, index),
        unshuffledTrackIds: removeItem(queue.unshuffledTrackIds, findUnshuffledIndex(queue, index)),
        currentIndex: queue.currentIndex - (index < queue.currentIndex ? 1 : 0),
    };
}

/** Returns the index that plays after `index`, or `null` at the end of the queue. */
export function getFollowingIndex(queue: Queue, index: number, repeatMode: RepeatMode): number | null {
    if (repeatMode === 'one') {
        return index;
    }
    if (index + 1 < queue.trackIds.length) {
        return index + 1;
    }
    return repeatMode === 'all' ? 0 : null;
}

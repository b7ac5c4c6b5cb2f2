import fc from 'fast-check';
import { PROPERTY_OPTIONS } from '@dev/testing/arbitraries';
import {
    EMPTY_QUEUE,
    insertIntoQueue,
    moveQueueEntry,
    removeQueueEntry,
    shuffleQueue,
    unshuffleQueue,
    type Queue,
} from './queue';

const queue: Queue = { ...EMPTY_QUEUE, trackIds: ['a', 'b', 'c', 'd', 'e'], currentIndex: 2 };
const indexArbitrary = fc.integer({ min: 0, max: 4 });

function getCurrentId({ trackIds, currentIndex }: Queue) {
    return trackIds[currentIndex];
}

test('shuffling keeps the current track', () => {
    expect(getCurrentId(shuffleQueue(queue))).toBe('c');
});

test('shuffling covers the whole queue, earlier tracks included', () => {
    const shuffled = shuffleQueue(queue);

    expect(shuffled.trackIds.slice(shuffled.currentIndex).sort()).toEqual(queue.trackIds);
});

test('turning shuffle off restores the order and the index', () => {
    expect(unshuffleQueue(shuffleQueue(queue))).toEqual(queue);
});

test('a track queued next while shuffled is still next after shuffle is turned off', () => {
    const edited = insertIntoQueue(shuffleQueue(queue), ['x'], 'next');

    expect(unshuffleQueue(edited).trackIds).toEqual(['a', 'b', 'c', 'x', 'd', 'e']);
});

test('removing an earlier entry keeps the current track', () => {
    expect(getCurrentId(removeQueueEntry(queue, 0))).toBe('c');
});

test('no move changes the current track', () => {
    fc.assert(
        fc.property(indexArbitrary, indexArbitrary, (fromIndex, toIndex) => {
            expect(getCurrentId(moveQueueEntry(queue, fromIndex, toIndex))).toBe('c');
        }),
        PROPERTY_OPTIONS,
    );
});

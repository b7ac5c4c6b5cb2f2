import { createEmitter } from '@/domain/async/createEmitter';
import type { RatingEvent } from '@/domain/companion/ratingEvent';
import { COMPANION_FORMAT_VERSION, type CompanionTrack, type Snapshot } from '@/domain/companion/snapshot';
import { createId } from '@/domain/ids/createId';
import type { Companion } from '@/services/companion/Companion';

export interface FakeCompanion extends Companion {
    published: { snapshot: Snapshot | null; artworkUrl: string | null };
    /** The JSON of each queued event, by id. Setting an entry sends no signal, as with a suspended app. */
    eventFiles: Map<string, string>;
    /** Queues `event` and signals the app. */
    sendEvent(event: RatingEvent): void;
}

/** Builds the event that the widget or the watch writes when it sets `values` on `track` now. */
export function createRatingEvent(
    track: CompanionTrack,
    values: RatingEvent['values'],
    origin: RatingEvent['origin'] = 'widget',
): RatingEvent {
    const shownUpdatedAt = 'stars' in values ? track.starsUpdatedAt : track.loveUpdatedAt;
    return {
        version: COMPANION_FORMAT_VERSION,
        id: createId(),
        origin,
        updatedAt: Math.max(Date.now(), shownUpdatedAt + 1),
        target: track.target,
        values,
    };
}

export function createFakeCompanion(): FakeCompanion {
    const signals = createEmitter();
    const published: FakeCompanion['published'] = { snapshot: null, artworkUrl: null };
    const eventFiles = new Map<string, string>();

    return {
        async publishSnapshot(snapshot, artworkUrl) {
            Object.assign(published, { snapshot, artworkUrl });
        },
        readEvents: async () => Array.from(eventFiles, ([id, json]) => ({ id, json })),
        deleteEvents: async (eventIds) => eventIds.forEach((id) => eventFiles.delete(id)),
        subscribeToEvents: signals.subscribe,

        published,
        eventFiles,
        sendEvent(event) {
            eventFiles.set(event.id, JSON.stringify(event));
            signals.emit();
        },
    };
}

import { createTrack, type Track, type TrackInput } from '@/domain/tracks/track';
import type { AppStore } from '@/store/createStore';
import { playTracks } from '@/store/queue/thunks';
import { selectStars } from '@/store/ratings/selectors';
import { selectAllTracks } from '@/store/tracks/selectors';
import { createTestDevice } from './createTestDevice';

export function createTestTrack(fields: Partial<TrackInput> = {}): Track {
    const title = fields.title ?? 'Test Track';
    return createTrack({
        id: `file:${title}`,
        source: 'file',
        title,
        artist: 'Test Artist',
        durationMs: 180_000,
        addedAt: 0,
        format: 'mp3',
        fileUri: `audio/${title}.mp3`,
        ...fields,
    });
}

export function getTrackByTitle(store: AppStore, title: string): Track {
    const track = selectAllTracks(store.getState()).find((candidate) => candidate.title === title);
    if (!track) {
        throw new Error(`The store has no track with the title "${title}"`);
    }
    return track;
}

export function getStarsByTitle(store: AppStore, title: string): number {
    return selectStars(store.getState(), getTrackByTitle(store, title).ratingKey);
}

export function playAllTracks(store: AppStore, startIndex = 0): void {
    store.dispatch(playTracks(selectAllTracks(store.getState()), { sourceName: 'Songs', startIndex }));
}

/** Launches the store, without screens, on a device whose library has 3-minute songs with `titles`. */
export async function launchWithSongs(titles: string[], device = createTestDevice()) {
    device.services.musicLibrary.setSongs(titles.map((title) => ({ title })));
    return { device, services: device.services, store: await device.launchApp() };
}

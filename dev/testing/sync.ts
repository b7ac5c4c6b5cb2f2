import { createRating, type Rating, type RatingEdit, type RatingValues } from '@/domain/ratings/rating';
import { mergeIntoIndex, type RatingIndex } from '@/domain/sync/ratingIndex';
import { decodeSyncFile } from '@/domain/sync/syncFile';
import type { AppStore } from '@/store/createStore';
import { editRatings } from '@/store/ratings/thunks';
import { connectDirectory } from '@/store/sync/thunks';
import { syncRequested } from '@/store/syncActivity/slice';
import { createFakeCloud } from '../fakes/createFakeCloud';
import { createFakeSyncDirectory, type FakeSyncDirectory } from '../fakes/createFakeSyncDirectory';
import { createTestDevice, SETTLE_MS } from './createTestDevice';
import { createTestTrack, getTrackByTitle, launchWithSongs } from './tracks';

/** The specified longest time from a change to its push. */
export const PUSH_DEADLINE_MS = 2000;

export function createStarsEdit(title: string, stars: number): RatingEdit {
    return { target: createTestTrack({ title }), values: { stars } };
}

export function createStarsEdits(editCount: number): RatingEdit[] {
    return Array.from({ length: editCount }, (_, index) => createStarsEdit(`Track ${index}`, 3));
}

export function createStarsRating(title: string, stars: number, updatedAt = Date.now()): Rating {
    return createRating(createStarsEdit(title, stars), { updatedAt, deviceId: 'phone' });
}

export function rateTrack(store: AppStore, title: string, values: Partial<RatingValues>): void {
    store.dispatch(editRatings([{ target: getTrackByTitle(store, title), values }]));
}

export async function syncNow(store: AppStore): Promise<void> {
    store.dispatch(syncRequested());
    await jest.advanceTimersByTimeAsync(SETTLE_MS);
}

export function getCloudRatings({ files }: FakeSyncDirectory): RatingIndex {
    const index: RatingIndex = new Map();
    files.forEach((text) => mergeIntoIndex(index, decodeSyncFile(text).ratings));
    return index;
}

/** Returns the stars that the files of `directory` hold, by title. */
export function getCloudStars(directory: FakeSyncDirectory): Record<string, number> {
    return Object.fromEntries(
        Array.from(getCloudRatings(directory).values(), ({ title, stars }) => [title, stars]),
    );
}

/** Launches a store with the songs Canopy, Lichen and Glaze, and completes its first sync with `directory`. */
export async function launchSyncedDevice(directory = createFakeSyncDirectory()) {
    const device = createTestDevice();
    device.services.cloud = createFakeCloud(device.services, directory);
    const { store, services } = await launchWithSongs(['Canopy', 'Lichen', 'Glaze'], device);
    store.dispatch(connectDirectory());
    await jest.advanceTimersByTimeAsync(SETTLE_MS);
    directory.requests.length = 0;
    return { device, services, store, directory };
}

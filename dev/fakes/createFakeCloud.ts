import { createRating, type RatingEdit } from '@/domain/ratings/rating';
import { SyncError } from '@/domain/sync/SyncError';
import { encodeSyncFiles } from '@/domain/sync/syncFile';
import type { DirectoryLocation, SyncLocation } from '@/domain/sync/syncLocation';
import type { Cloud } from '@/services/cloud/Cloud';
import { createCloudStore } from '@/services/cloud/createCloudStore';
import { verifyDirectoryAccess } from '@/services/cloud/verifyDirectoryAccess';
import { createFakeSyncDirectory, type FakeSyncDirectory } from './createFakeSyncDirectory';
import type { FakeContext } from './FakeContext';
import { FAKE_WEBDAV_LOGIN } from './fakeWebDavLogin';

export const FAKE_DIRECTORY_LOCATION: DirectoryLocation = {
    kind: 'directory',
    reference: 'fake-directory',
    name: 'Starling Ratings',
};

export interface FakeCloud extends Cloud {
    /** Every location leads to this directory. */
    directory: FakeSyncDirectory;
    releasedLocations: SyncLocation[];
    /** Sets what the system picker returns. `null` cancels it. */
    setPickedLocation(location: DirectoryLocation | null): void;
    /** Adds the files that another device would push, whatever the mode. */
    pushFromOtherDevice(edits: readonly RatingEdit[], updatedAt?: number): void;
}

/** The real `CloudStore` over files in memory. Devices that are given the same `directory` sync with each other. */
export function createFakeCloud(
    { network }: Pick<FakeContext, 'network'>,
    directory = createFakeSyncDirectory(),
): FakeCloud {
    const releasedLocations: SyncLocation[] = [];
    let pickedLocation: DirectoryLocation | null = FAKE_DIRECTORY_LOCATION;
    return {
        directory,
        releasedLocations,
        pickDirectory: async () => pickedLocation && { ...pickedLocation },
        async connectWebDav({ username }, password) {
            if (!network.isOnline()) {
                throw new SyncError('unreachable', 'The device is offline');
            }
            if (username !== FAKE_WEBDAV_LOGIN.username || password !== FAKE_WEBDAV_LOGIN.password) {
                throw new SyncError('unauthorized', '401 Unauthorized');
            }
            await verifyDirectoryAccess(directory);
        },
        openStore: async (_location, deviceId) => createCloudStore(directory, deviceId),
        async releaseLocation(location) {
            releasedLocations.push(location);
        },
        setPickedLocation(location) {
            pickedLocation = location;
        },
        pushFromOtherDevice(edits, updatedAt = Date.now()) {
            const deviceId = 'otherdevice';
            const ratings = edits.map((edit) => createRating(edit, { updatedAt, deviceId }));
            encodeSyncFiles(ratings, deviceId).forEach(({ name, text }) => directory.files.set(name, text));
        },
    };
}

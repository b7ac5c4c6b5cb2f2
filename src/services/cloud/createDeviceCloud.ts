import * as SecureStore from 'expo-secure-store';
import { SyncError } from '@/domain/sync/SyncError';
import { getLocationId, type SyncLocation, type WebDavLocation } from '@/domain/sync/syncLocation';
import { hashText } from '@/domain/text/hashText';
import type { Cloud } from './Cloud';
import { createCloudStore } from './createCloudStore';
import { createWebDavDirectory } from './createWebDavDirectory';
import { openPickedDirectory, pickDirectoryLocation, releasePickedDirectory } from './pickedDirectory';
import type { SyncDirectory } from './SyncDirectory';
import { verifyDirectoryAccess } from './verifyDirectoryAccess';

/** Sync also runs while music plays on a locked phone. The password stays out of device backups. */
const KEYSTORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Each location has its own key, so that a change of server never sends one the password of another. */
function getPasswordKey(location: WebDavLocation): string {
    return `webDavPassword.${hashText(getLocationId(location))}`;
}

async function openDirectory(location: SyncLocation): Promise<SyncDirectory> {
    if (location.kind === 'directory') {
        return openPickedDirectory(location);
    }
    const password = await SecureStore.getItemAsync(getPasswordKey(location), KEYSTORE_OPTIONS);
    if (password === null) {
        throw new SyncError('unauthorized', `The keystore has no password for ${location.url}`);
    }
    return createWebDavDirectory(location, password);
}

export function createDeviceCloud(): Cloud {
    return {
        pickDirectory: pickDirectoryLocation,
        async connectWebDav(location, password) {
            const directory = createWebDavDirectory(location, password);
            await directory.createCollection();
            await verifyDirectoryAccess(directory);
            await SecureStore.setItemAsync(getPasswordKey(location), password, KEYSTORE_OPTIONS);
        },
        openStore: async (location, deviceId) => createCloudStore(await openDirectory(location), deviceId),
        releaseLocation: (location) =>
            location.kind === 'directory'
                ? releasePickedDirectory(location)
                : SecureStore.deleteItemAsync(getPasswordKey(location), KEYSTORE_OPTIONS),
    };
}

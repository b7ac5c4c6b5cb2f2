import { pickDirectory, releaseLongTermAccess } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { SyncError, type SyncProblem } from '@/domain/sync/SyncError';
import type { DirectoryLocation } from '@/domain/sync/syncLocation';
import NativeCloudDirectory from '@/specs/NativeCloudDirectory';
import { isPickCancelled } from '../documentPicker/isPickCancelled';
import type { SyncDirectory } from './SyncDirectory';

const PROBLEMS_BY_CODE: Record<string, SyncProblem> = {
    access_lost: 'accessLost',
    quota_exceeded: 'quotaExceeded',
};

function throwSyncError({ code = '', message }: Error & { code?: string }): never {
    throw new SyncError(PROBLEMS_BY_CODE[code] ?? 'refused', `The directory request failed: ${message}`);
}

function ignoreCancellation(error: Error): null {
    return isPickCancelled(error) ? null : throwSyncError(error);
}

/** Opens the system picker. Resolves with `null` if the user cancels. */
export async function pickDirectoryLocation(): Promise<DirectoryLocation | null> {
    const picked = await pickDirectory({ requestLongTermAccess: true }).catch(ignoreCancellation);
    if (!picked) {
        return null;
    }
    if (picked.bookmarkStatus !== 'success') {
        throw new SyncError('accessLost', `The provider denied long-term access: ${picked.bookmarkError}`);
    }
    const reference = Platform.OS === 'ios' ? picked.bookmark : picked.uri;
    const name = await NativeCloudDirectory.getDirectoryName(reference).catch(throwSyncError);
    return { kind: 'directory', reference, name };
}

export function openPickedDirectory({ reference }: DirectoryLocation): SyncDirectory {
    return {
        listFiles: () => NativeCloudDirectory.listFiles(reference).catch(throwSyncError),
        // iOS delivers `nil` as `undefined`.
        readFile: (name) =>
            NativeCloudDirectory.readFile(reference, name).then((text) => text ?? null, throwSyncError),
        writeFile: (name, text) =>
            NativeCloudDirectory.writeFile(reference, name, text).catch(throwSyncError),
        deleteFile: (name) => NativeCloudDirectory.deleteFile(reference, name).catch(throwSyncError),
    };
}

/** Android keeps a permission until it is released. On iOS the bookmark itself is the permission. */
export async function releasePickedDirectory({ reference }: DirectoryLocation): Promise<void> {
    if (Platform.OS === 'android') {
        await releaseLongTermAccess([reference]);
    }
}

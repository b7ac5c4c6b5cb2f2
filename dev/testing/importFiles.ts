import type { Track } from '@/domain/tracks/track';
import type { ExternalFile } from '@/services/fileSystem/FileSystem';
import type { AppStore } from '@/store/createStore';
import { filesQueued, selectIsImporting } from '@/store/fileImport/slice';
import { importedTracksStored } from '@/store/importedTracks/slice';
import { SETTLE_MS, type TestDevice } from './createTestDevice';
import { readFixture } from './fixtures';

/** A path in dev/fixtures, such as `audio/no_tags.mp3`, or a file that the test makes. */
export type TestFile = string | { name: string; bytes: Uint8Array };

/** Creates `file` outside app storage, where the picker or another app can offer it. */
export function createExternalFile({ services }: TestDevice, file: TestFile): ExternalFile {
    if (typeof file !== 'string') {
        return services.fileSystem.addExternalFile(file.name, file.bytes);
    }
    const [directory = '', name = ''] = file.split('/');
    return services.fileSystem.addExternalFile(name, readFixture(directory, name));
}

/** Sets what the user picks the next time the document picker opens. */
export function setNextPick(device: TestDevice, files: TestFile[]): void {
    device.services.documentPicker.setNextPick(files.map((file) => createExternalFile(device, file)));
}

export async function waitForImport(store: AppStore): Promise<void> {
    do {
        await jest.advanceTimersByTimeAsync(SETTLE_MS);
    } while (selectIsImporting(store.getState()));
}

/** Runs `files` through the real import. In a screen test, call it inside `act`. */
export async function importFiles(device: TestDevice, store: AppStore, files: TestFile[]): Promise<void> {
    store.dispatch(filesQueued(files.map((file) => createExternalFile(device, file))));
    await waitForImport(store);
}

/** Stores `tracks` with one-byte files. A launch drops any track whose file is not in `audio/`. */
export async function storeImportedTracks(
    device: TestDevice,
    store: AppStore,
    tracks: Track[],
): Promise<void> {
    for (const path of tracks.flatMap((track) => track.fileUri ?? [])) {
        await device.services.fileSystem.writeFile(path, new Uint8Array(1));
    }
    store.dispatch(importedTracksStored(tracks));
}

import type { ImportedTrack } from '@/domain/files/importedTrack';
import { assertAudioFileSize, ImportRefusedError } from '@/domain/files/importRefusal';
import type { ExternalFile, FileSystem } from '@/services/fileSystem/FileSystem';
import { withTemporaryPath } from '@/services/fileSystem/temporaryFiles';
import type { Services } from '@/services/Services';
import { createTrackFromFile, type NewTrack } from './createTrackFromFile';
import { getImportedTrackId, writeOrigin } from './storedFiles';

/** An import leaves this much space free, so that ratings can still be saved. */
const RESERVED_BYTE_COUNT = 20 * 1024 ** 2;

interface CopyOptions {
    addedAt: number;
    findTrack: (trackId: string) => ImportedTrack | undefined;
}

async function assertFreeSpace(fileSystem: FileSystem, byteCount: number): Promise<void> {
    if (byteCount + RESERVED_BYTE_COUNT > (await fileSystem.getFreeByteCount())) {
        throw new ImportRefusedError('diskFull');
    }
}

/** Rejects with `ImportRefusedError` above 2 GB or on a full disk. It checks twice: `file.size` may be unknown. */
export async function copyWithinLimits(fileSystem: FileSystem, file: ExternalFile, path: string): Promise<void> {
    assertAudioFileSize(file.size ?? 0);
    await assertFreeSpace(fileSystem, file.size ?? 0);
    try {
        await fileSystem.copyExternalFile(file, path);
    } finally {
        await assertFreeSpace(fileSystem, 0);
    }
    assertAudioFileSize((await fileSystem.openFile(path)).size);
}

/**
 * Copies `file` into app storage, unless `findTrack` knows its content already. The move is the last step,
 * so the audio directory holds only complete, readable files.
 */
export function copyAudioFile(
    services: Services,
    file: ExternalFile,
    { addedAt, findTrack }: CopyOptions,
): Promise<NewTrack | { existingTrack: ImportedTrack }> {
    const { fileSystem } = services;
    return withTemporaryPath(fileSystem, async (path) => {
        await copyWithinLimits(fileSystem, file, path);
        const contentHash = await fileSystem.hashFile(path);
        const existingTrack = findTrack(getImportedTrackId(contentHash));
        if (existingTrack) {
            return { existingTrack };
        }
        const origin = { fileName: file.name, addedAt };
        const newTrack = await createTrackFromFile(services, { ...origin, path, contentHash });
        await writeOrigin(fileSystem, contentHash, origin);
        // The file is there already if this launch failed to adopt it.
        if (!(await fileSystem.hasFile(newTrack.track.fileUri))) {
            await fileSystem.moveFile(path, newTrack.track.fileUri);
        }
        return newTrack;
    });
}

import type { ImportedTrack } from '@/domain/files/importedTrack';
import type { ExternalFile } from '@/services/fileSystem/FileSystem';
import { withTemporaryPath } from '@/services/fileSystem/temporaryFiles';
import type { Services } from '@/services/Services';
import { copyWithinLimits } from '../externalFiles/copyWithinLimits';
import { createTrackFromFile, type NewTrack } from './createTrackFromFile';
import { getImportedTrackId, writeOrigin } from './storedFiles';

interface CopyOptions {
    addedAt: number;
    findTrack: (trackId: string) => ImportedTrack | undefined;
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

import { isLibraryTrackId, type Track } from '@/domain/tracks/track';
import type { FileSystem } from '@/services/fileSystem/FileSystem';
import { withTemporaryPath } from '@/services/fileSystem/temporaryFiles';

/**
 * Calls `task` with the path of the MIDI file of `track`. A library file is copied first, because the
 * renderer reads only files in app storage.
 */
export async function withMidiPath<Result>(
    fileSystem: FileSystem,
    track: Track,
    task: (midiPath: string) => Promise<Result>,
): Promise<Result> {
    const { id, fileUri, title } = track;
    if (fileUri === null) {
        throw new Error(`track.fileUri is null for trackId ${id}`);
    }
    if (!isLibraryTrackId(id)) {
        return task(fileUri);
    }
    return withTemporaryPath(fileSystem, async (midiPath) => {
        await fileSystem.copyExternalFile({ uri: fileUri, name: title, size: null }, midiPath);
        return task(midiPath);
    });
}

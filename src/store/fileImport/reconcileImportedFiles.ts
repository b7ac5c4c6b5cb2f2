import { processInChunks } from '@/domain/async/processInChunks';
import { getBaseName } from '@/domain/files/fileNames';
import type { FileEntry, FileSystem } from '@/services/fileSystem/FileSystem';
import { importedTrackDeleted } from '../importedTracks/slice';
import { selectImportedTracks } from '../tracks/selectors';
import type { AppThunk } from '../types';
import { createTrackBuffer } from './createTrackBuffer';
import { createTrackFromFile } from './createTrackFromFile';
import { ARTWORK_DIRECTORY, AUDIO_DIRECTORY, ORIGIN_DIRECTORY, readOrigin } from './storedFiles';

const DELETIONS_PER_CHUNK = 50;

/** A file that cannot be read is kept, and tried again at the next launch. */
function adoptAudioFiles(entries: readonly FileEntry[]): AppThunk<Promise<void>> {
    return async (dispatch, getState, services) => {
        const { addTrack, flushTracks } = createTrackBuffer(dispatch, getState());
        for (const { name, modifiedAt } of entries) {
            const path = `${AUDIO_DIRECTORY}/${name}`;
            const contentHash = getBaseName(name);
            try {
                const storedOrigin = await readOrigin(services.fileSystem, contentHash);
                const origin = storedOrigin ?? { fileName: name, addedAt: modifiedAt };
                const { track, tagStars } = await createTrackFromFile(services, {
                    ...origin,
                    path,
                    contentHash,
                });
                addTrack({ track: { ...track, fileUri: path }, tagStars });
            } catch (error) {
                services.logger.warn(`Adopting ${path} failed`, error);
            }
        }
        flushTracks();
    };
}

async function deleteFilesUnless(
    fileSystem: FileSystem,
    directory: string,
    isUsed: (name: string) => boolean,
): Promise<void> {
    for (const { name } of await fileSystem.listFiles(directory)) {
        if (!isUsed(name)) {
            await fileSystem.deleteFile(`${directory}/${name}`);
        }
    }
}

/** Deletes the artwork that no track shows, and the origins of audio files that are gone. */
export function deleteUnusedFiles(): AppThunk<Promise<void>> {
    return async (_dispatch, getState, { fileSystem }) => {
        const audioEntries = await fileSystem.listFiles(AUDIO_DIRECTORY);
        const contentHashes = new Set(audioEntries.map(({ name }) => getBaseName(name)));
        const artworkPaths = new Set(selectImportedTracks(getState()).map((track) => track.artworkId));
        await deleteFilesUnless(fileSystem, ORIGIN_DIRECTORY, (name) => contentHashes.has(getBaseName(name)));
        await deleteFilesUnless(fileSystem, ARTWORK_DIRECTORY, (name) =>
            artworkPaths.has(`${ARTWORK_DIRECTORY}/${name}`),
        );
    };
}

/**
 * Makes the tracks agree with the audio directory after a kill, a corrupt row or a restored phone. A file
 * without a track becomes a track again. A track without a file is dropped, and keeps its rating and lyrics.
 */
export function reconcileImportedFiles(): AppThunk<Promise<void>> {
    return async (dispatch, getState, { fileSystem }) => {
        const entries = await fileSystem.listFiles(AUDIO_DIRECTORY);
        const tracks = selectImportedTracks(getState());
        const filePaths = new Set<string | null>(entries.map(({ name }) => `${AUDIO_DIRECTORY}/${name}`));
        const trackPaths = new Set(tracks.map((track) => track.fileUri));

        await processInChunks(
            tracks.filter((track) => !filePaths.has(track.fileUri)),
            (chunk) => chunk.forEach((track) => dispatch(importedTrackDeleted(track))),
            DELETIONS_PER_CHUNK,
        );
        await dispatch(
            adoptAudioFiles(entries.filter(({ name }) => !trackPaths.has(`${AUDIO_DIRECTORY}/${name}`))),
        );
        await dispatch(deleteUnusedFiles());
    };
}

import { getEntry } from '@/domain/collections/shardedMap';
import { hasExtension } from '@/domain/files/fileNames';
import type { ImportedTrack } from '@/domain/files/importedTrack';
import { getImportRefusal } from '@/domain/files/importRefusal';
import { createLrcMatcher } from '@/domain/lyrics/createLrcMatcher';
import type { ExternalFile } from '@/services/fileSystem/FileSystem';
import { releaseExternalFile } from '../externalFiles/thunks';
import { lyricsAttached, type AttachedLyrics } from '../lyrics/slice';
import { readExternalLrcFile } from '../lyrics/thunks';
import { flushStorage } from '../storage/thunks';
import { selectImportedTracks } from '../tracks/selectors';
import type { AppThunk } from '../types';
import { unreadableFilesReplaced, type UnreadableFile } from '../unreadableFiles/slice';
import { copyAudioFile } from './copyAudioFile';
import { createTrackBuffer } from './createTrackBuffer';
import { fileProcessed, selectIsImportCancelled, type ImportOutcome } from './slice';

interface FileImporter {
    importFile(file: ExternalFile): Promise<ImportOutcome>;
    /** Runs before the last file is reported, so that an import never ends ahead of its results. */
    storeResults(): void;
}

/** Imports `files` in order and reports the progress. A file that fails becomes an error row. */
function processFiles(files: readonly ExternalFile[], importer: FileImporter): AppThunk<Promise<void>> {
    return async (dispatch, getState, { logger }) => {
        const unreadableFiles: UnreadableFile[] = [];

        function recordFailure(file: ExternalFile, error: unknown): ImportOutcome {
            logger.warn('Importing a file failed', error);
            unreadableFiles.push({ name: file.name, refusal: getImportRefusal(error) });
            return 'refused';
        }

        for (const [index, file] of files.entries()) {
            const outcome = selectIsImportCancelled(getState())
                ? 'cancelled'
                : await importer.importFile(file).catch((error) => recordFailure(file, error));
            await dispatch(releaseExternalFile(file));
            if (index === files.length - 1) {
                const attemptedNames = files.map(({ name }) => name);
                importer.storeResults();
                dispatch(unreadableFilesReplaced({ attemptedNames, files: unreadableFiles }));
                await dispatch(flushStorage());
            }
            dispatch(fileProcessed(outcome));
        }
    };
}

/** Resolves with the tracks of `files`, duplicates included, under the names with which they were picked. */
function importAudioFiles(files: readonly ExternalFile[]): AppThunk<Promise<ImportedTrack[]>> {
    return async (dispatch, getState, services) => {
        const { addTrack, flushTracks } = createTrackBuffer(dispatch, getState());
        const pickedTracks: ImportedTrack[] = [];
        const newTracksById = new Map<string, ImportedTrack>();
        const addedAt = Date.now();
        const findTrack = (trackId: string) =>
            newTracksById.get(trackId) ?? getEntry(getState().importedTracks, trackId);

        async function importFile(file: ExternalFile): Promise<ImportOutcome> {
            const result = await copyAudioFile(services, file, { addedAt, findTrack });
            if ('existingTrack' in result) {
                pickedTracks.push({ ...result.existingTrack, fileName: file.name });
                return 'duplicate';
            }
            pickedTracks.push(result.track);
            newTracksById.set(result.track.id, result.track);
            addTrack(result);
            return 'imported';
        }

        await dispatch(processFiles(files, { importFile, storeResults: flushTracks }));
        return pickedTracks;
    };
}

function attachLrcFiles(
    files: readonly ExternalFile[],
    pickedTracks: readonly ImportedTrack[],
): AppThunk<Promise<void>> {
    return (dispatch, getState) => {
        const matchLrcFile = createLrcMatcher(pickedTracks, selectImportedTracks(getState()));
        const attachments: AttachedLyrics[] = [];

        async function importFile(file: ExternalFile): Promise<ImportOutcome> {
            const tracks = matchLrcFile(file.name);
            const text = await dispatch(readExternalLrcFile(file));
            attachments.push(...tracks.map((track) => ({ trackId: track.id, text })));
            return 'attached';
        }

        const storeResults = () => dispatch(lyricsAttached(attachments));
        return dispatch(processFiles(files, { importFile, storeResults }));
    };
}

/** Imports one pick. Its .lrc files come last, so that they can pair with its audio. */
export function importBatch(files: readonly ExternalFile[]): AppThunk<Promise<void>> {
    return async (dispatch) => {
        const lrcFiles = files.filter(({ name }) => hasExtension(name, 'lrc'));
        const audioFiles = files.filter(({ name }) => !hasExtension(name, 'lrc'));
        const pickedTracks = await dispatch(importAudioFiles(audioFiles));
        if (lrcFiles.length > 0) {
            await dispatch(attachLrcFiles(lrcFiles, pickedTracks));
        }
    };
}

import type { SoundBank } from '@/domain/midi/soundBank';
import { withTemporaryPath } from '@/services/fileSystem/temporaryFiles';
import { RENDERED_BYTES_PER_MS, RENDERER_VERSION } from '@/services/midiRenderer/MidiRenderer';
import { selectCurrentTrack } from '../queue/selectors';
import type { AppThunk, RootState } from '../types';
import { selectNextMidiTrack, selectRenderedAudioPath } from './selectors';
import { renderEvicted } from './slice';

export const RENDER_DIRECTORY = 'renders';

/** About 47 minutes of audio. */
const MAX_CACHE_BYTE_COUNT = 500e6;
/** On a nearly full device, the cache shrinks to leave this much. */
const MIN_FREE_BYTE_COUNT = 200e6;

interface AudioRequest {
    midiPath: string;
    durationMs: number;
    bank: SoundBank;
    signal: AbortSignal;
    /** Not called if the audio is cached. */
    reportProgress?: (fraction: number) => void;
}

interface RenderKey {
    contentHash: string;
    bankId: string;
}

function getRenderPath({ contentHash, bankId }: RenderKey): string {
    return `${RENDER_DIRECTORY}/${contentHash}_${bankId}_v${RENDERER_VERSION}.wav`;
}

function parseRenderName(name: string): RenderKey {
    const [contentHash = '', bankId = ''] = name.split('_');
    return { contentHash, bankId };
}

function deleteRender(path: string): AppThunk<Promise<void>> {
    return (dispatch, _getState, { fileSystem }) => {
        dispatch(renderEvicted(path));
        return fileSystem.deleteFile(path);
    };
}

export function deleteRenders(isObsolete: (key: RenderKey) => boolean): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { fileSystem }) => {
        for (const { name } of await fileSystem.listFiles(RENDER_DIRECTORY)) {
            if (isObsolete(parseRenderName(name))) {
                await dispatch(deleteRender(`${RENDER_DIRECTORY}/${name}`));
            }
        }
    };
}

function selectIsAudioInUse(state: RootState, path: string): boolean {
    const tracks = [selectCurrentTrack(state), selectNextMidiTrack(state)];
    return tracks.some((track) => track && selectRenderedAudioPath(state, track) === path);
}

/** Deletes the oldest renders until `addedByteCount` more bytes fit. */
function evictRenders(addedByteCount: number): AppThunk<Promise<void>> {
    return async (dispatch, getState, { fileSystem }) => {
        const files = await fileSystem.listFiles(RENDER_DIRECTORY);
        const cachedByteCount = files.reduce((sum, file) => sum + file.size, 0);
        let availableByteCount = Math.min(
            MAX_CACHE_BYTE_COUNT - cachedByteCount,
            (await fileSystem.getFreeByteCount()) - MIN_FREE_BYTE_COUNT,
        );
        for (const { name, size } of files.sort((first, second) => first.modifiedAt - second.modifiedAt)) {
            const path = `${RENDER_DIRECTORY}/${name}`;
            if (availableByteCount < addedByteCount && !selectIsAudioInUse(getState(), path)) {
                await dispatch(deleteRender(path));
                availableByteCount += size;
            }
        }
    };
}

/** Resolves with the path of the audio, and renders it first unless it is cached. */
export function loadRenderedAudio({
    midiPath,
    durationMs,
    bank,
    signal,
    reportProgress = () => undefined,
}: AudioRequest): AppThunk<Promise<string>> {
    return async (dispatch, _getState, { fileSystem, midiRenderer }) => {
        const contentHash = await fileSystem.hashFile(midiPath);
        const path = getRenderPath({ contentHash, bankId: bank.id });
        if (await fileSystem.hasFile(path)) {
            return path;
        }
        reportProgress(0);
        await dispatch(evictRenders(durationMs * RENDERED_BYTES_PER_MS));
        await withTemporaryPath(fileSystem, async (outputPath) => {
            await midiRenderer.renderMidiFile(
                { midiPath, bankPath: bank.fileUri, outputPath, signal },
                reportProgress,
            );
            // Playback and a transfer to the watch can render the same file at once.
            await fileSystem.moveFile(outputPath, path).catch(async (error) => {
                if (!(await fileSystem.hasFile(path))) {
                    throw error;
                }
            });
        });
        return path;
    };
}

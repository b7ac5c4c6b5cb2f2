import { open, readdir } from 'node:fs/promises';
import path from 'node:path';
import { readAudioMetadata, type AudioMetadata } from '@/domain/audio/readAudioMetadata';
import { createTrack } from '@/domain/tracks/track';
import type { DesktopLibrary, DesktopTrack, LibraryFailure, LibraryScan } from './DesktopLibrary';
import { writeTagStars, type RatingScale } from './writeTagStars';

const AUDIO_FILE_NAME = /\.(mp3|flac|m4a)$/i;

function createFailure(relativePath: string, error: unknown): LibraryFailure {
    return { id: relativePath, label: relativePath, message: (error as Error).message };
}

/** Lists the audio files below `subdirectory`, relative to `root`. Hidden entries are skipped. */
async function listAudioPaths(
    root: string,
    subdirectory: string,
    failures: LibraryFailure[],
): Promise<string[]> {
    const entries = await readdir(path.join(root, subdirectory), { withFileTypes: true });
    const pathLists: string[][] = [];
    for (const entry of entries.filter(({ name }) => !name.startsWith('.'))) {
        const relativePath = path.join(subdirectory, entry.name);
        if (entry.isDirectory()) {
            await listAudioPaths(root, relativePath, failures).then(
                (paths) => pathLists.push(paths),
                (error) => failures.push(createFailure(relativePath, error)),
            );
        } else if (AUDIO_FILE_NAME.test(entry.name)) {
            pathLists.push([relativePath]);
        }
    }
    return pathLists.flat();
}

/** Uses the app's reader, so that a file has the same rating key here as on a phone. */
export async function readFileMetadata(filePath: string): Promise<AudioMetadata> {
    const handle = await open(filePath);
    try {
        return await readAudioMetadata({
            name: path.basename(filePath),
            size: (await handle.stat()).size,
            async readRange(position, length) {
                const { buffer, bytesRead } = await handle.read(new Uint8Array(length), 0, length, position);
                return buffer.subarray(0, bytesRead);
            },
        });
    } finally {
        await handle.close();
    }
}

async function readTrack(root: string, relativePath: string): Promise<DesktopTrack> {
    const { title, artist, album, durationMs, stars } = await readFileMetadata(path.join(root, relativePath));
    const track = createTrack({
        id: relativePath,
        source: 'file',
        title,
        artist,
        album,
        durationMs,
        addedAt: 0,
    });
    return { ...track, label: relativePath, values: { stars, love: 'none' } };
}

/** The MP3, FLAC and M4A files below `root`. Love has no tag that desktop players agree on. */
export function createFileLibrary(root: string, flacScale: RatingScale): DesktopLibrary {
    return {
        fields: ['stars'],
        async readTracks(onProgress) {
            const scan: LibraryScan = { tracks: [], failures: [] };
            const relativePaths = await listAudioPaths(root, '', scan.failures).catch((error: Error) => {
                throw new Error(`Can't open the folder of --files. ${error.message}`);
            });
            for (const [index, relativePath] of relativePaths.entries()) {
                onProgress(index / relativePaths.length);
                await readTrack(root, relativePath).then(
                    (track) => scan.tracks.push(track),
                    (error) => scan.failures.push(createFailure(relativePath, error)),
                );
            }
            return scan;
        },
        async writeChanges(changes, onProgress) {
            const failures: LibraryFailure[] = [];
            for (const [index, { track, values }] of changes.entries()) {
                onProgress(index / changes.length);
                await writeTagStars(
                    path.join(root, track.id),
                    values.stars ?? track.values.stars,
                    flacScale,
                ).catch((error) => failures.push(createFailure(track.id, error)));
            }
            return failures;
        },
    };
}

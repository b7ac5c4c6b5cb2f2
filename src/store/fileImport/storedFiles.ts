import { z } from 'zod/v3';
import type { Artwork } from '@/domain/audio/readAudioMetadata';
import { hashBytes } from '@/domain/files/hashBytes';
import { readAllBytes } from '@/domain/files/readableFile';
import { decodeText } from '@/domain/text/decodeText';
import { encodeText } from '@/domain/text/encodeText';
import type { TrackFormat } from '@/domain/tracks/track';
import type { FileSystem } from '@/services/fileSystem/FileSystem';
import { writeFileAtomically } from '@/services/fileSystem/temporaryFiles';

/** Holds `<content hash>.<format>` for each imported track. */
export const AUDIO_DIRECTORY = 'audio';
/** Holds `<content hash>.json`, the `FileOrigin` of each audio file. */
export const ORIGIN_DIRECTORY = 'audio-origins';
/** Holds each distinct cover once. */
export const ARTWORK_DIRECTORY = 'audio-artwork';

const ORIGIN_VERSION = 1;

const originSchema = z.object({
    version: z.literal(ORIGIN_VERSION),
    fileName: z.string(),
    addedAt: z.number(),
});

/** What a track needs besides the content of its file. With it, a lost track is rebuilt with the same rating key. */
export interface FileOrigin {
    fileName: string;
    addedAt: number;
}

/** The same bytes give the same id on every installation, so playlists and lyrics in a backup still apply. */
export function getImportedTrackId(contentHash: string): string {
    return `file:${contentHash}`;
}

export function getAudioPath(contentHash: string, format: TrackFormat): string {
    return `${AUDIO_DIRECTORY}/${contentHash}.${format}`;
}

function getOriginPath(contentHash: string): string {
    return `${ORIGIN_DIRECTORY}/${contentHash}.json`;
}

export function writeOrigin(fileSystem: FileSystem, contentHash: string, origin: FileOrigin): Promise<void> {
    const text = JSON.stringify({ version: ORIGIN_VERSION, ...origin });
    return fileSystem.writeFile(getOriginPath(contentHash), encodeText(text));
}

/** Resolves with `null` if the origin is missing or corrupt. Rejects if it cannot be read. */
export async function readOrigin(fileSystem: FileSystem, contentHash: string): Promise<FileOrigin | null> {
    const path = getOriginPath(contentHash);
    if (!(await fileSystem.hasFile(path))) {
        return null;
    }
    const bytes = await readAllBytes(await fileSystem.openFile(path));
    try {
        return originSchema.parse(JSON.parse(decodeText(bytes)));
    } catch {
        return null;
    }
}

/** Resolves with the path of `artwork`, and writes it only if no other track has the same image. */
export async function storeArtwork(fileSystem: FileSystem, { bytes, extension }: Artwork): Promise<string> {
    const path = `${ARTWORK_DIRECTORY}/${hashBytes(bytes)}.${extension}`;
    if (!(await fileSystem.hasFile(path))) {
        await writeFileAtomically(fileSystem, path, bytes);
    }
    return path;
}

import { readAudioLyrics } from '@/domain/audio/readAudioMetadata';
import type { EmbeddedLyrics } from '@/domain/lyrics/lyrics';
import { isLibraryTrackId, type Track } from '@/domain/tracks/track';
import { withTemporaryPath } from '@/services/fileSystem/temporaryFiles';
import type { Services } from '@/services/Services';

async function readKaraokeLyrics({ midiRenderer }: Services, path: string): Promise<EmbeddedLyrics> {
    const inspection = await midiRenderer.inspectMidiFile(path);
    if ('refusal' in inspection) {
        return null;
    }
    const { lyrics: lines, hasUndecodableLyrics } = inspection.info;
    if (hasUndecodableLyrics) {
        return 'undecodable';
    }
    return lines.length > 0 ? { synced: true, lines } : null;
}

async function readLibraryLyrics(services: Services, track: Track): Promise<EmbeddedLyrics> {
    const { fileSystem, musicLibrary } = services;
    const { source, fileUri, title } = track;
    if (source === 'midi' && fileUri !== null) {
        // The renderer reads only files in app storage.
        return withTemporaryPath(fileSystem, async (path) => {
            await fileSystem.copyExternalFile({ uri: fileUri, name: title, size: null }, path);
            return readKaraokeLyrics(services, path);
        });
    }
    return musicLibrary.readLyrics(track);
}

/** Reads the lyrics in the tags of a file or library track, or the karaoke text of a MIDI file. */
export async function readEmbeddedLyrics(services: Services, track: Track): Promise<EmbeddedLyrics> {
    if (isLibraryTrackId(track.id) || track.fileUri === null) {
        return readLibraryLyrics(services, track);
    }
    return track.source === 'midi'
        ? readKaraokeLyrics(services, track.fileUri)
        : readAudioLyrics(await services.fileSystem.openFile(track.fileUri));
}

import { readAudioLyrics } from '@/domain/audio/readAudioMetadata';
import type { ParsedLyrics } from '@/domain/lyrics/lyrics';
import { isLibraryTrackId, type Track } from '@/domain/tracks/track';
import { withTemporaryPath } from '@/services/fileSystem/temporaryFiles';
import type { Services } from '@/services/Services';

async function readKaraokeLyrics({ midiRenderer }: Services, path: string): Promise<ParsedLyrics | null> {
    const inspection = await midiRenderer.inspectMidiFile(path);
    const lines = 'info' in inspection ? inspection.info.lyrics : [];
    return lines.length > 0 ? { synced: true, lines } : null;
}

async function readLibraryLyrics(services: Services, track: Track): Promise<ParsedLyrics | null> {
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
export async function readEmbeddedLyrics(services: Services, track: Track): Promise<ParsedLyrics | null> {
    if (isLibraryTrackId(track.id) || track.fileUri === null) {
        return readLibraryLyrics(services, track);
    }
    return track.source === 'midi'
        ? readKaraokeLyrics(services, track.fileUri)
        : readAudioLyrics(await services.fileSystem.openFile(track.fileUri));
}

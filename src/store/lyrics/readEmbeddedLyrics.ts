import { readAudioLyrics } from '@/domain/audio/readAudioMetadata';
import type { EmbeddedLyrics } from '@/domain/lyrics/lyrics';
import { isLibraryTrackId, type Track } from '@/domain/tracks/track';
import type { Services } from '@/services/Services';
import { withMidiPath } from '../midiRenders/withMidiPath';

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

/** Reads the lyrics in the tags of a file or library track, or the karaoke text of a MIDI file. */
export async function readEmbeddedLyrics(services: Services, track: Track): Promise<EmbeddedLyrics> {
    const { fileSystem, musicLibrary } = services;
    if (track.source === 'midi') {
        return withMidiPath(fileSystem, track, (midiPath) => readKaraokeLyrics(services, midiPath));
    }
    if (isLibraryTrackId(track.id) || track.fileUri === null) {
        return musicLibrary.readLyrics(track);
    }
    return readAudioLyrics(await fileSystem.openFile(track.fileUri));
}

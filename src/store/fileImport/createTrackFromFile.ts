import { readAudioMetadata, type AudioMetadata } from '@/domain/audio/readAudioMetadata';
import { getBaseName } from '@/domain/files/fileNames';
import type { ImportedTrack } from '@/domain/files/importedTrack';
import { ImportRefusedError } from '@/domain/files/importRefusal';
import { createTrack } from '@/domain/tracks/track';
import type { Services } from '@/services/Services';
import { getAudioPath, getImportedTrackId, storeArtwork, type FileOrigin } from './storedFiles';

export interface NewTrack {
    track: ImportedTrack & { fileUri: string };
    /** The rating in the file's tags, or 0. */
    tagStars: number;
}

interface TrackFile extends FileOrigin {
    /** Where the file is now. The track's `fileUri` is where it belongs. */
    path: string;
    contentHash: string;
}

type FileMetadata = Pick<AudioMetadata, 'format' | 'title' | 'durationMs'> & Partial<AudioMetadata>;

const MIDI_REFUSALS = {
    notMidi: 'unreadable',
    invalid: 'unreadable',
    noNotes: 'midiEmpty',
    tooLarge: 'midiTooLarge',
    tooLong: 'midiTooLong',
} as const;

async function readMidiMetadata(
    { midiRenderer }: Services,
    { path, fileName }: TrackFile,
): Promise<FileMetadata> {
    const inspection = await midiRenderer.inspectMidiFile(path);
    if ('refusal' in inspection) {
        throw new ImportRefusedError(MIDI_REFUSALS[inspection.refusal]);
    }
    const { title, durationMs } = inspection.info;
    return { format: 'mid', title: title ?? getBaseName(fileName), durationMs };
}

/** Tries audio first: the MIDI renderer maps a whole file into memory, which can fail for a large recording. */
async function readFileMetadata(services: Services, file: TrackFile): Promise<FileMetadata> {
    const readableFile = await services.fileSystem.openFile(file.path);
    try {
        return await readAudioMetadata({ ...readableFile, name: file.fileName });
    } catch (error) {
        services.logger.info(`Inspecting ${file.path} as MIDI, because reading it as audio failed: ${error}`);
        return readMidiMetadata(services, file);
    }
}

/** Builds the track of an audio or MIDI file, and stores its artwork. The format follows the content. */
export async function createTrackFromFile(services: Services, file: TrackFile): Promise<NewTrack> {
    const { artwork, stars = 0, ...fields } = await readFileMetadata(services, file);
    const track = createTrack({
        ...fields,
        id: getImportedTrackId(file.contentHash),
        source: fields.format === 'mid' ? 'midi' : 'file',
        artworkId: artwork ? await storeArtwork(services.fileSystem, artwork) : null,
        addedAt: file.addedAt,
    });
    const fileUri = getAudioPath(file.contentHash, fields.format);
    return { track: { ...track, fileUri, fileName: file.fileName }, tagStars: stars };
}

import { getArtist, parseFromTokenizer, selectCover, type IAudioMetadata } from 'music-metadata';
import { getBaseName } from '../files/fileNames';
import type { ReadableFile } from '../files/readableFile';
import type { ParsedLyrics } from '../lyrics/lyrics';
import type { TrackFields, TrackFormat } from '../tracks/track';
import { detectFormat } from './detectFormat';
import { listNativeTags } from './nativeTags';
import { RangeTokenizer } from './RangeTokenizer';
import { readTagLyrics } from './readTagLyrics';
import { readTagStars } from './readTagStars';

export interface Artwork {
    bytes: Uint8Array;
    extension: 'jpg' | 'png';
}

type TagFields = Pick<
    TrackFields,
    'title' | 'artist' | 'album' | 'albumArtist' | 'genre' | 'year' | 'discNumber' | 'trackNumber'
>;

export interface AudioMetadata extends TagFields {
    format: TrackFormat;
    durationMs: number;
    /** 0 if the file has no rating. */
    stars: number;
    lyrics: ParsedLyrics | null;
    artwork: Artwork | null;
}

/** The conventional album artist tag, which keeps a compilation together as one album. */
const COMPILATION_ARTIST = 'Various Artists';

function cleanText(text: string | undefined): string | null {
    return text?.normalize('NFC').trim() || null;
}

function readTagFields({ common }: IAudioMetadata, fileName: string): TagFields {
    return {
        title: cleanText(common.title) ?? getBaseName(fileName),
        artist: cleanText(getArtist(common)),
        album: cleanText(common.album),
        albumArtist: cleanText(common.albumArtist) ?? (common.compilation ? COMPILATION_ARTIST : null),
        genre: cleanText(common.genres?.join(', ')),
        year: common.year || null,
        discNumber: common.discNumber || null,
        trackNumber: common.trackNumber || null,
    };
}

function readArtwork({ common }: IAudioMetadata): Artwork | null {
    const cover = selectCover(common.picture);
    return cover && { bytes: cover.data, extension: cover.format === 'image/png' ? 'png' : 'jpg' };
}

/** Reads the headers and tags of `file`. Rejects unless it holds MP3, AAC, M4A, WAV or FLAC audio. */
export async function readAudioMetadata(file: ReadableFile): Promise<AudioMetadata> {
    const metadata = await parseFromTokenizer(new RangeTokenizer(file), {
        // Counts the frames of a file whose headers give no duration.
        duration: true,
        // Keeps "AC/DC" as one artist.
        id3v23Separator: '',
    });
    const { container, codec, duration = 0 } = metadata.format;
    const format = detectFormat(metadata.format, file.size);
    const durationMs = Math.round(duration * 1000);
    if (format === null || !(durationMs > 0 && Number.isFinite(durationMs))) {
        throw new Error(`No supported audio: container ${container}, codec ${codec}, duration ${duration} s`);
    }
    const tags = listNativeTags(metadata);
    return {
        ...readTagFields(metadata, file.name),
        format,
        durationMs,
        stars: readTagStars(tags),
        lyrics: readTagLyrics(tags),
        artwork: readArtwork(metadata),
    };
}

/** Resolves with the `lyrics` of `readAudioMetadata`, without its cost of artwork and frame counting. */
export async function readAudioLyrics(file: ReadableFile): Promise<ParsedLyrics | null> {
    const metadata = await parseFromTokenizer(new RangeTokenizer(file), { skipCovers: true });
    return readTagLyrics(listNativeTags(metadata));
}

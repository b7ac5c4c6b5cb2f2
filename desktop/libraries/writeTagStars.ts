import { stat } from 'node:fs/promises';
import { parseFile, updateFile, type IAudioMetadata, type TagPatch } from 'music-metadata/node';
import { listNativeTags } from '@/domain/audio/nativeTags';
import { parseDecimal, readTagStars } from '@/domain/audio/readTagStars';
import { MAX_STARS } from '@/domain/ratings/rating';

/** The value of five stars in a `RATING` tag. */
export type RatingScale = 5 | 100;

type StoredTag = { id: string; value: unknown };
type TextTagPatch = Record<string, string[] | null>;

/** The POPM bytes that Windows Media Player, MusicBee, MediaMonkey and foobar2000 write for 1 to 5 stars. */
const POPM_BYTES = [1, 64, 128, 196, 255];
const DEFAULT_POPM_OWNER = 'Windows Media Player 9 Series';
/** A file that is named .mp3 can also hold AAC or WAV. */
const ID3_CONTAINER = /^(MPEG|ADTS|WAVE)/;
const TEXT_RATING_ID = /(^|:)(FMPS_)?RATING$|:RATE$/i;

function detectScale(id: string, values: string[], defaultScale: RatingScale): number {
    if (/FMPS_/i.test(id)) {
        return 1;
    }
    const rating = values.map(parseDecimal).find((value) => value > 0);
    if (rating === undefined) {
        return defaultScale;
    }
    return rating <= MAX_STARS ? MAX_STARS : 100;
}

/** Sets each text rating in `tags` on its own scale. A value that is no number, such as "Clean", stays. */
function patchTextRatings(
    tags: readonly StoredTag[],
    stars: number,
    defaultScale: RatingScale,
): TextTagPatch {
    const patch: TextTagPatch = {};
    for (const { id } of tags.filter((tag) => TEXT_RATING_ID.test(tag.id))) {
        const values = tags.filter((tag) => tag.id === id).map(({ value }) => String(value));
        const newValues = values.filter((value) => Number.isNaN(parseDecimal(value)));
        if (stars > 0) {
            newValues.unshift(String((stars * detectScale(id, values, defaultScale)) / MAX_STARS));
        }
        patch[id] = newValues.length > 0 ? newValues : null;
    }
    return patch;
}

/** Sets the POPM frame of every owner, which keeps its play counter. */
function createId3Patch({ native, common }: IAudioMetadata, stars: number): TagPatch {
    const tags = native['ID3v2.4'] ?? native['ID3v2.3'] ?? [];
    const owners = tags
        .filter(({ id }) => id === 'POPM')
        .map(({ value }) => (value as { email: string }).email);
    const popmByte = POPM_BYTES[stars - 1];
    // music-metadata stores a rating `r` as the byte 254 × r + 1, and no rating as 0.
    const rating = popmByte === undefined ? undefined : (popmByte - 1) / 254;
    // Players ignore ID3v1 once a file has an ID3v2 tag, so a first ID3v2 tag repeats its fields.
    const { title, artist, album, year, genres, trackNumber, comments } = common;
    return {
        ...(tags.length === 0 &&
            native.ID3v1 && { title, artist, album, year, genres, trackNumber, comments }),
        rating: (owners.length > 0 ? owners : [DEFAULT_POPM_OWNER]).map((source) => ({ source, rating })),
        native: patchTextRatings(tags, stars, MAX_STARS),
    };
}

function createPatch(metadata: IAudioMetadata, stars: number, flacScale: RatingScale): TagPatch {
    const { container = '' } = metadata.format;
    const { vorbis = [], iTunes = [] } = metadata.native;
    if (container === 'FLAC') {
        return { native: patchTextRatings([...vorbis, { id: 'RATING', value: 0 }], stars, flacScale) };
    }
    if (ID3_CONTAINER.test(container)) {
        return createId3Patch(metadata, stars);
    }
    return {
        rating: stars > 0 ? [{ rating: stars / MAX_STARS }] : null,
        native: patchTextRatings(iTunes, stars, MAX_STARS),
    };
}

/** Replaces the file atomically with one whose rating tags all say `stars`. Audio and other tags stay. */
export async function writeTagStars(filePath: string, stars: number, flacScale: RatingScale): Promise<void> {
    const { nlink } = await stat(filePath);
    if (nlink > 1) {
        throw new Error(`The file has ${nlink} hard links, so it cannot be replaced atomically`);
    }
    const metadata = await parseFile(filePath, { skipCovers: true });
    const { container = '', tagTypes } = metadata.format;
    if (tagTypes.includes('ID3v2.2')) {
        throw new Error(
            'Its ID3v2.2 tag cannot be changed without loss. Convert it to ID3v2.3 in a tag editor',
        );
    }
    // Windows and older players read ID3v2.3 only.
    const usesId3v23 = ID3_CONTAINER.test(container) && !tagTypes.includes('ID3v2.4');
    await updateFile(filePath, createPatch(metadata, stars, flacScale), usesId3v23 ? { id3Version: 3 } : {});

    const writtenStars = readTagStars(listNativeTags(await parseFile(filePath, { skipCovers: true })));
    if (writtenStars !== stars) {
        throw new Error(`A tag that cannot be written still holds ${writtenStars} stars`);
    }
}

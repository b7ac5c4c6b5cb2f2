import { linkSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseFile } from 'music-metadata/node';
import { copyAudioFixture } from '@dev/testing/desktop';
import { readJsonFixture } from '@dev/testing/fixtures';
import { setUpTemporaryDirectories } from '@dev/testing/temporaryDirectories';
import { listNativeTags, type NativeTag } from '@/domain/audio/nativeTags';
import { readFileMetadata } from './createFileLibrary';
import { writeTagStars } from './writeTagStars';

const RATING_TAG_NAMES = ['POPM', 'RATING', 'RATE', 'FMPS_RATING'];
const FIXTURE_NAMES = Object.entries(
    readJsonFixture<Record<string, { format?: string }>>('audio', 'expected.json'),
)
    .filter(([, { format = '' }]) => ['mp3', 'flac', 'm4a'].includes(format))
    .map(([name]) => name);

const createDirectory = setUpTemporaryDirectories();
const copyFixture = (name: string) => copyAudioFixture(name, createDirectory());

async function readTags(filePath: string): Promise<NativeTag[]> {
    return listNativeTags(await parseFile(filePath));
}

async function readRatingValues(filePath: string): Promise<unknown[]> {
    return (await readTags(filePath))
        .filter(({ name }) => RATING_TAG_NAMES.includes(name))
        .map(({ value }) => value);
}

describe.each(FIXTURE_NAMES)('%s', (name) => {
    test('every number of stars reads back', async () => {
        const filePath = copyFixture(name);

        for (const stars of [1, 2, 3, 4, 5, 0]) {
            await writeTagStars(filePath, stars, 100);
            expect((await readFileMetadata(filePath)).stars).toBe(stars);
        }
    });

    test('the other tags stay', async () => {
        const filePath = copyFixture(name);
        const otherTags = (await readTags(filePath)).filter((tag) => !RATING_TAG_NAMES.includes(tag.name));

        await writeTagStars(filePath, 3, 100);

        expect(await readTags(filePath)).toEqual(expect.arrayContaining(otherTags));
    });
});

test.each([
    ['no_tags.mp3', [{ email: 'Windows Media Player 9 Series', rating: 196 }]],
    ['popm_unrated.mp3', [{ email: 'no@email', rating: 196, counter: 12 }]],
    ['24bit_96khz.flac', ['80']],
    ['rating_scale_5.flac', ['4']],
    ['rating_not_numeric.flac', ['80', 'Clean']],
    ['fmps_rating.flac', ['0.8', '80']],
    ['alac.m4a', ['80']],
])('4 stars in %s are stored as %j', async (name, expectedValues) => {
    const filePath = copyFixture(name);

    await writeTagStars(filePath, 4, 100);

    expect(await readRatingValues(filePath)).toMatchObject(expectedValues);
});

test.each(['adts_id3.aac', 'adts_no_tags.aac', 'id3_chunk.wav', 'list_info.wav'])(
    'the stars of %s read back when it is named as an MP3',
    async (name) => {
        const filePath = copyAudioFixture(name, createDirectory(), 'song.mp3');

        await writeTagStars(filePath, 1, 100);

        expect((await readFileMetadata(filePath)).stars).toBe(1);
    },
);

test('flacScale applies to the first rating of a FLAC', async () => {
    const filePath = copyFixture('24bit_96khz.flac');

    await writeTagStars(filePath, 4, 5);

    expect(await readRatingValues(filePath)).toEqual(['4']);
});

test('a first ID3v2 tag repeats the ID3v1 title', async () => {
    const filePath = copyFixture('id3v1_only.mp3');
    const { title } = await readFileMetadata(filePath);

    await writeTagStars(filePath, 4, 100);

    expect(await readTags(filePath)).toContainEqual({ name: 'TIT2', value: title });
});

test.each(['id3v24_utf8.mp3', '24bit_96khz.flac', 'rate_80.m4a'])(
    'the audio bytes of %s stay',
    async (name) => {
        const filePath = copyFixture(name);
        const original = readFileSync(filePath);
        const audioBytes = original.subarray(original.length * 0.6, original.length * 0.7);

        await writeTagStars(filePath, 1, 100);

        expect(readFileSync(filePath).includes(audioBytes)).toBe(true);
    },
);

test('the file is replaced by a rename, and no temporary file is left', async () => {
    const filePath = copyFixture('rating_40.flac');
    const { ino } = statSync(filePath);

    await writeTagStars(filePath, 4, 100);

    expect(statSync(filePath).ino).not.toBe(ino);
    expect(readdirSync(path.dirname(filePath))).toEqual(['rating_40.flac']);
});

test('a file with another hard link is refused', async () => {
    const filePath = copyFixture('rating_40.flac');
    linkSync(filePath, `${filePath}.link`);

    await expect(writeTagStars(filePath, 4, 100)).rejects.toThrow('2 hard links');
});

test('a file with an ID3v2.2 tag is refused', async () => {
    const filePath = copyFixture('no_tags.mp3');
    const tagWithTitle = Buffer.from('ID3\x02\0\0\0\0\0\x09TT2\0\0\x03\0Hi');
    writeFileSync(filePath, Buffer.concat([tagWithTitle, readFileSync(filePath)]));

    await expect(writeTagStars(filePath, 4, 100)).rejects.toThrow('Convert it to ID3v2.3');
});

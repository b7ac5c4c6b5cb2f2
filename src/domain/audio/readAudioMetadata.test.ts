import { readFileSync } from 'node:fs';
import path from 'node:path';
import fc from 'fast-check';
import { createRandom } from '@dev/demo/createRandom';
import { createReadableFile } from '@dev/fakes/createReadableFile';
import { readFixture, readJsonFixture } from '@dev/testing/fixtures';
import type { ParsedLyrics } from '../lyrics/lyrics';
import { readAudioLyrics, readAudioMetadata, type AudioMetadata } from './readAudioMetadata';

interface Expectation extends AudioMetadata {
    error?: string;
    durationToleranceMs: number;
    lyricsAlternatives?: ParsedLyrics[];
}

const fixtures = Object.entries(readJsonFixture<Record<string, Expectation>>('audio', 'expected.json'));
const readableFixtures = fixtures.filter(([, { error }]) => !error);
const thirdPartyDirectory = process.env.STARLING_THIRD_PARTY;

function openFixture(name: string) {
    return createReadableFile(name, readFixture('audio', name));
}

function expectMetadata(actual: AudioMetadata, expected: Expectation) {
    const { format, title, artist, album, stars, lyrics, lyricsAlternatives = [] } = expected;
    expect(actual).toMatchObject({ format, title, artist, album, stars });
    expect([lyrics, ...lyricsAlternatives]).toContainEqual(actual.lyrics);
    expect(Math.abs(actual.durationMs - expected.durationMs)).toBeLessThanOrEqual(
        expected.durationToleranceMs,
    );
}

test.each(readableFixtures)('%s gives its expected metadata', async (name, expected) => {
    expectMetadata(await readAudioMetadata(openFixture(name)), expected);
});

test.each(fixtures.filter(([, { error }]) => error))('%s is rejected', async (name) => {
    await expect(readAudioMetadata(openFixture(name))).rejects.toThrow();
});

test.each(readableFixtures.filter(([, { lyrics }]) => lyrics))(
    '%s gives the same lyrics when only they are read',
    async (name, expected) => {
        expect(await readAudioLyrics(openFixture(name))).toEqual(expected.lyrics);
    },
);

(thirdPartyDirectory ? test : test.skip)('third-party files give their expected metadata', async () => {
    const readFile = (name: string) => readFileSync(path.join(thirdPartyDirectory ?? '', 'audio', name));
    const expectations: Record<string, Expectation> = JSON.parse(readFile('expected.json').toString());

    for (const [name, expected] of Object.entries(expectations)) {
        expectMetadata(await readAudioMetadata(createReadableFile(name, readFile(name))), expected);
    }
});

test('the cover is returned as JPEG bytes', async () => {
    const { artwork } = await readAudioMetadata(openFixture('large_cover.mp3'));

    expect(artwork?.extension).toBe('jpg');
    expect(Array.from(artwork?.bytes.subarray(0, 2) ?? [])).toEqual([0xff, 0xd8]);
});

test('a truncated file is rejected or has a positive duration', async () => {
    const fixtureName = fc.constantFrom(...readableFixtures.map(([name]) => name));
    await fc.assert(
        fc.asyncProperty(fixtureName, fc.nat(12_000), async (name, length) => {
            const file = createReadableFile(name, readFixture('audio', name).subarray(0, length));
            const metadata = await readAudioMetadata(file).catch(() => null);

            return metadata === null || (Number.isInteger(metadata.durationMs) && metadata.durationMs > 0);
        }),
        { seed: 1 },
    );
});

test('random bytes with an .mp3 name are rejected, although some look like frame headers', async () => {
    const byteValues = Array.from({ length: 256 }, (_, index) => index);
    for (let seed = 1; seed <= 20; seed++) {
        const random = createRandom(seed);
        const bytes = Uint8Array.from({ length: 20_000 }, () => random.pickItem(byteValues));

        await expect(readAudioMetadata(createReadableFile('noise.mp3', bytes))).rejects.toThrow();
    }
});

import { inflateRawSync } from 'node:zlib';
import fc from 'fast-check';
import { createReadableFile } from '@dev/fakes/createReadableFile';
import { loveArbitrary, PROPERTY_OPTIONS, starsArbitrary } from '@dev/testing/arbitraries';
import { readFixture } from '@dev/testing/fixtures';
import {
    createInflatingPayload,
    createPayload,
    createSharedItem,
    generateSharedItems,
} from '@dev/testing/shares';
import { decodeText } from '../text/decodeText';
import { decodeShare, readShareFile } from './decodeShare';
import { encodeShare } from './encodeShare';
import { HEADER_BYTE_COUNT, MAX_SHARE_BYTE_COUNT } from './payloadFormat';
import { ShareError } from './ShareError';
import { createShareLink, readShareLink } from './shareLink';

const SHARE = { label: 'Maya', items: generateSharedItems(5) };

/** Any code points, whole graphemes, or any code units including unpaired surrogates. */
const textArbitrary = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: 'grapheme' }),
    fc.string({ unit: fc.nat(0xffff).map((codeUnit) => String.fromCharCode(codeUnit)) }),
    fc.string({ unit: fc.constantFrom('\n', '\r', '"', '\\', '\ufeff', '\u2028', ' ') }),
);
const shareArbitrary = fc.record({
    label: textArbitrary,
    items: fc.array(
        fc.record({
            title: textArbitrary,
            artist: textArbitrary,
            stars: starsArbitrary,
            love: loveArbitrary,
        }),
        { minLength: 1 },
    ),
});

describe('a payload', () => {
    test('round-trips any Unicode label, titles and artists through a link', () =>
        fc.assert(
            fc.asyncProperty(shareArbitrary, async (share) => {
                expect(await readShareLink(await createShareLink(share))).toMatchObject(share);
            }),
            PROPERTY_OPTIONS,
        ));

    test('round-trips a list that is encoded and read in many steps', async () => {
        const share = { label: 'Everything', items: generateSharedItems(16_000) };

        const { items } = await readShareFile(createReadableFile('a.starling', await encodeShare(share)));

        expect(JSON.stringify(items)).toBe(JSON.stringify(share.items));
    });

    test('holds the label and the four fields of each item, and nothing else', async () => {
        const item = { ...createSharedItem({ love: 'love' }), album: 'Understory' };

        const payload = await encodeShare({ label: 'Maya', items: [item] });

        expect(inflateRawSync(payload.subarray(HEADER_BYTE_COUNT)).toString()).toBe(
            '"Maya"\n["Canopy","Test Artist",5,1]\n',
        );
    });

    test('has the same id whichever compressor wrote it', async () => {
        const encoded = await decodeShare(await encodeShare({ label: 'Maya', items: [createSharedItem()] }));
        const foreign = await decodeShare(createPayload('"Maya"\n["Canopy","Test Artist",5,0]\n'));

        expect(foreign.id).toBe(encoded.id);
    });

    test('has another id if one rating differs', async () => {
        const first = await decodeShare(createPayload('"Maya"\n["Canopy","",5,0]\n'));
        const second = await decodeShare(createPayload('"Maya"\n["Canopy","",4,0]\n'));

        expect(second.id).not.toBe(first.id);
    });
});

describe('an invalid payload', () => {
    test('is corrupt when truncated at any byte', async () => {
        const payload = await encodeShare(SHARE);

        for (let length = 0; length < payload.length; length++) {
            await expect(decodeShare(payload.slice(0, length))).rejects.toMatchObject({ reason: 'corrupt' });
        }
    });

    test('never yields different content after a bit flip', async () => {
        const payload = await encodeShare(SHARE);

        await fc.assert(
            fc.asyncProperty(fc.nat(payload.length - 1), fc.nat(7), async (flippedIndex, bitIndex) => {
                const flipped = payload.map((byte, index) =>
                    index === flippedIndex ? byte ^ (1 << bitIndex) : byte,
                );
                const result = await decodeShare(flipped).catch((error: unknown) => error);

                expect(result).toEqual(
                    result instanceof Error ? expect.any(ShareError) : expect.objectContaining(SHARE),
                );
            }),
            PROPERTY_OPTIONS,
        );
    });

    test.each([
        ['no items', '"Maya"\n'],
        ['a label that is not a string', '7\n["a","b",5,0]\n'],
        ['six stars', '"Maya"\n["a","b",6,0]\n'],
        ['half stars', '"Maya"\n["a","b",3.5,0]\n'],
        ['an unknown love value', '"Maya"\n["a","b",5,3]\n'],
        ['an item that is not an array', '"Maya"\nnull\n'],
        ['a title of 501 code units', `"Maya"\n["${'a'.repeat(501)}","b",5,0]\n`],
    ])('is corrupt with %s', async (_description, body) => {
        await expect(decodeShare(createPayload(body))).rejects.toMatchObject({ reason: 'corrupt' });
    });

    test('of a newer version is refused whatever follows the version', async () => {
        await expect(decodeShare(Buffer.from('STRL\x02?'))).rejects.toMatchObject({ reason: 'newerVersion' });
    });

    test('that is another kind of file is named as such', async () => {
        const file = createReadableFile('song.mp3', readFixture('audio', 'no_tags.mp3'));

        await expect(readShareFile(file)).rejects.toMatchObject({ reason: 'notShareFile' });
    });
});

describe('the size limit', () => {
    test('accepts a payload that inflates exactly to it', async () => {
        const payload = createPayload('"Ada"\n["Canopy","Fern Radio",5,0]'.padEnd(MAX_SHARE_BYTE_COUNT));

        expect((await decodeShare(payload)).items).toHaveLength(1);
    });

    test('refuses a payload that inflates one byte past it', async () => {
        const payload = createInflatingPayload(MAX_SHARE_BYTE_COUNT + 1);

        await expect(decodeShare(payload)).rejects.toMatchObject({ reason: 'tooLarge' });
    });

    test('refuses a larger file after reading only its header', async () => {
        const payload = await encodeShare(SHARE);
        const readRange = jest.fn(async () => payload);

        const result = readShareFile({ name: 'a.starling', size: MAX_SHARE_BYTE_COUNT + 1, readRange });

        await expect(result).rejects.toMatchObject({ reason: 'tooLarge' });
        expect(readRange.mock.calls).toEqual([[0, HEADER_BYTE_COUNT]]);
    });

    test('refuses to encode a share that no recipient could open', async () => {
        const share = { ...SHARE, label: 'a'.repeat(MAX_SHARE_BYTE_COUNT) };

        await expect(encodeShare(share)).rejects.toMatchObject({ reason: 'tooLarge' });
    });
});

describe('the stored version 1 sample', () => {
    const EXPECTED_SHARE = {
        id: 'svp1ay-3',
        label: 'Maya',
        items: [
            { title: 'Canopy', artist: 'Fern Radio', stars: 5, love: 'love' },
            { title: '夜の川 "Live" 🎵', artist: 'Señal', stars: 4, love: 'none' },
            { title: 'Voice memo', artist: '', stars: 0, love: 'dislike' },
        ],
    };

    test('opens as a file', async () => {
        const file = createReadableFile('a.starling', readFixture('formats', 'share-v1.starling'));

        expect(await readShareFile(file)).toEqual(EXPECTED_SHARE);
    });

    test('opens as a message with a link', async () => {
        expect(await readShareLink(decodeText(readFixture('formats', 'share-v1.txt')))).toEqual(
            EXPECTED_SHARE,
        );
    });
});

import { readFileSync } from 'node:fs';
import { createDemoMidi, DEMO_MIDI_INFO } from '@dev/demo/demoMidi';
import { createFakeFileSystem } from '@dev/fakes/createFakeFileSystem';
import { createNodeMidiRenderer } from '@dev/midi/createNodeMidiRenderer';
import { BUILT_IN_BANK_PATH } from '@dev/midi/renderMidiCommand';
import { readFixture } from '@dev/testing/fixtures';
import { createPreviewPhrase, PREVIEW_PHRASE_DURATION_MS } from '@/domain/midi/createPreviewPhrase';
import { BUILT_IN_BANK } from '@/domain/midi/soundBank';
import { encodeText } from '@/domain/text/encodeText';
import type { MidiRenderer } from './MidiRenderer';
import { parseMidiReport } from './reports';

const CAFE_IN_LATIN_1 = [0x43, 0x61, 0x66, 0xe9];

async function createRendererWithFile(bytes: Uint8Array): Promise<MidiRenderer> {
    const fileSystem = createFakeFileSystem();
    await fileSystem.writeFile('file', bytes);
    return createNodeMidiRenderer(fileSystem);
}

function parseText(title: Iterable<number>, lines: Iterable<number>[] = []) {
    const lyrics = lines.map((line) => ({ timeMs: 0, text: [...line] }));
    return parseMidiReport(JSON.stringify({ title: [...title], durationMs: 1, lyrics }));
}

describe("the real renderer's reports", () => {
    const karaokeLyrics = [
        { timeMs: 1000, text: 'Paper boats' },
        { timeMs: 4000, text: 'Sail home' },
    ];

    test.each([
        ['a .kar file', readFixture('midi', 'karaoke.kar'), { title: 'Paper Boats', lyrics: karaokeLyrics }],
        ['an .rmi file', readFixture('midi', 'scale.rmi'), { title: 'Scale', durationMs: 2100 }],
        ['the demo piece', createDemoMidi(), DEMO_MIDI_INFO],
        ['the preview phrase', createPreviewPhrase(), { durationMs: PREVIEW_PHRASE_DURATION_MS }],
    ])('describe %s', async (_name, bytes, info) => {
        const renderer = await createRendererWithFile(bytes);

        expect(await renderer.inspectMidiFile('file')).toMatchObject({ info });
    });

    test('refuse a MIDI file that ends in its header', async () => {
        const renderer = await createRendererWithFile(createDemoMidi().subarray(0, 10));

        expect(await renderer.inspectMidiFile('file')).toEqual({ refusal: 'invalid' });
    });

    test('confirm the preset count of the built-in bank', async () => {
        const renderer = await createRendererWithFile(readFileSync(BUILT_IN_BANK_PATH));

        expect(await renderer.inspectSoundBank('file')).toEqual({ presetCount: BUILT_IN_BANK.presetCount });
    });
});

describe('text', () => {
    test.each(['', '  ', 'untitled', 'Track 1', 'Tempo Track', 'control track', 'Seq-1'])(
        '"%s" is no title',
        (title) => {
            expect(parseText(encodeText(title))).toMatchObject({ info: { title: null } });
        },
    );

    test.each(['1999', 'Master of Ceremonies', '月の光'])('"%s" is a title', (title) => {
        expect(parseText(encodeText(title))).toMatchObject({ info: { title } });
    });

    test('a title in a legacy encoding is left out', () => {
        expect(parseText(CAFE_IN_LATIN_1)).toMatchObject({ info: { title: null } });
    });

    test('one line in a legacy encoding marks all the lyrics as undecodable', () => {
        const report = parseText([], [encodeText('Hello'), CAFE_IN_LATIN_1]);

        expect(report).toMatchObject({ info: { lyrics: [], hasUndecodableLyrics: true } });
    });
});

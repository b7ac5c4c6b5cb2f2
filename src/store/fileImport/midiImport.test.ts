import { createTestDevice, SETTLE_MS } from '@dev/testing/createTestDevice';
import { importFiles } from '@dev/testing/importFiles';
import { getTrackByTitle } from '@dev/testing/tracks';
import { encodeText } from '@/domain/text/encodeText';
import { lyricsOpened } from '../lyricsSearch/slice';
import { selectImportedTracks } from '../tracks/selectors';
import { selectUnreadableFiles } from '../unreadableFiles/slice';

const NOTE_ON = [0x90, 60, 100];
const NOTE_OFF = [0x80, 60, 0];
const TWO_SECOND_NOTE = [0, ...NOTE_ON, 4, ...NOTE_OFF];
/** 8,192 ticks, as a variable-length quantity. */
const DELTA_OF_68_MINUTES = [0xc0, 0];

/** Returns a one-track file in which a tick lasts half a second. Each event in `events` follows its delta time. */
function createMidiBytes(events: number[], paddingLength = 0): Uint8Array {
    const header = [...encodeText('MThd'), 0, 0, 0, 6, 0, 0, 0, 1, 0, 1];
    const trackData = [...events, 0, 0xff, 0x2f, 0];
    const content = [...header, ...encodeText('MTrk'), 0, 0, 0, trackData.length, ...trackData];
    const bytes = new Uint8Array(content.length + paddingLength);
    bytes.set(content);
    return bytes;
}

async function importMidi(bytes: Uint8Array) {
    const device = createTestDevice();
    const store = await device.launchApp();
    await importFiles(device, store, [{ name: 'Prelude.mp3', bytes }]);
    return store;
}

test('a MIDI file is recognized by its content', async () => {
    const store = await importMidi(createMidiBytes(TWO_SECOND_NOTE));

    expect(getTrackByTitle(store, 'Prelude')).toMatchObject({ source: 'midi', format: 'mid' });
});

test.each([
    ['midiEmpty', [], 0],
    ['midiTooLong', [0, ...NOTE_ON, ...DELTA_OF_68_MINUTES, ...NOTE_OFF], 0],
    ['midiTooLarge', TWO_SECOND_NOTE, 16 * 1024 ** 2],
])('the refusal %s names its cause', async (refusal, events, paddingLength) => {
    const store = await importMidi(createMidiBytes(events, paddingLength));

    expect(selectUnreadableFiles(store.getState())).toMatchObject([{ refusal }]);
});

test.each([
    ['UTF-8', [0x4c, 0xc3, 0xa0], { synced: true, lines: [{ timeMs: 1000, text: 'Là' }] }],
    ['Latin-1', [0x4c, 0xe0], 'undecodable'],
])('karaoke text in %s is read when Lyrics opens', async (_encoding, textBytes, expected) => {
    const lyricEvent = [2, 0xff, 0x05, textBytes.length, ...textBytes];
    const store = await importMidi(createMidiBytes([...lyricEvent, ...TWO_SECOND_NOTE]));

    store.dispatch(lyricsOpened(getTrackByTitle(store, 'Prelude').id));
    await jest.advanceTimersByTimeAsync(SETTLE_MS);

    expect(store.getState().lyricsSearch.embeddedLyrics).toEqual(expected);
});

test.each(['midi/karaoke.kar', 'midi/scale.rmi'])('%s is imported as MIDI', async (fixture) => {
    const device = createTestDevice();
    const store = await device.launchApp();

    await importFiles(device, store, [fixture]);

    expect(selectImportedTracks(store.getState())).toMatchObject([{ format: 'mid' }]);
});

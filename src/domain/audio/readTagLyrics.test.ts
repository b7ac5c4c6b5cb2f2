import { TimestampFormat } from 'music-metadata';
import { readTagLyrics } from './readTagLyrics';

function createSyltTag(timeStampFormat: TimestampFormat, texts: string[]) {
    const syncText = texts.map((text, index) => ({ text, timestamp: index * 100 }));
    return { name: 'SYLT', value: { timeStampFormat, syncText } };
}

test('timed syllables are joined into lines', () => {
    const tag = createSyltTag(TimestampFormat.milliseconds, ['Cop', 'per ', 'wire', '\nGar', 'den']);

    expect(readTagLyrics([tag])?.lines).toEqual([
        { timeMs: 0, text: 'Copper wire' },
        { timeMs: 300, text: 'Garden' },
    ]);
});

test('lyrics that are timed in MPEG frames are plain text', () => {
    const tag = createSyltTag(TimestampFormat.mpegFrameNumber, ['Copper wire']);

    expect(readTagLyrics([tag])).toEqual({ synced: false, lines: [{ timeMs: null, text: 'Copper wire' }] });
});

test('a blank lyrics tag is no lyrics', () => {
    expect(readTagLyrics([{ name: 'LYRICS', value: ' \n' }])).toBeNull();
});

import { createCues, findCurrentCueIndex } from './lyrics';
import { parseLrc } from './parseLrc';

function parseCues(text: string) {
    return createCues(parseLrc(text).lines);
}

test('a line and its translation are one cue', () => {
    expect(parseCues('[00:02]青い傘\n[00:02]A blue umbrella')).toEqual([
        { startMs: 2000, text: '青い傘\nA blue umbrella' },
    ]);
});

test.each([
    [999, -1],
    [1000, 0],
    [4999, 0],
    [5000, 2],
])('at %d ms the current cue has index %d, never that of untimed text', (positionMs, expectedIndex) => {
    const cues = parseCues('[00:01]First\n[Chorus]\n[00:05]Second');

    expect(findCurrentCueIndex(cues, positionMs)).toBe(expectedIndex);
});

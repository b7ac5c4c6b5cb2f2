import fc from 'fast-check';
import { PROPERTY_OPTIONS } from '@dev/testing/arbitraries';
import { readFixture, readJsonFixture } from '@dev/testing/fixtures';
import { decodeText } from '../text/decodeText';
import type { ParsedLyrics } from './lyrics';
import { parseLrc } from './parseLrc';

const fixtures = Object.entries(
    readJsonFixture<Record<string, ParsedLyrics & { error?: string }>>('lrc', 'expected.json'),
);

function formatTimestamp(timeMs: number): string {
    return `[${Math.floor(timeMs / 60_000)}:${((timeMs % 60_000) / 1000).toFixed(3)}]`;
}

test.each(fixtures.filter(([, { error }]) => !error))('%s gives its expected lines', (name, expected) => {
    expect(parseLrc(decodeText(readFixture('lrc', name)))).toEqual({
        synced: expected.synced,
        lines: expected.lines,
    });
});

test.each(fixtures.filter(([, { error }]) => error))('%s is not decoded', (name) => {
    expect(() => decodeText(readFixture('lrc', name))).toThrow();
});

test('a decimal comma is a fraction separator', () => {
    expect(parseLrc('[00:01,50]Line').lines).toEqual([{ timeMs: 1500, text: 'Line' }]);
});

test('no-break spaces become ordinary ones', () => {
    expect(parseLrc('Copper\u00a0wire').lines).toEqual([{ timeMs: null, text: 'Copper wire' }]);
});

test('a timestamp inside a line is text', () => {
    expect(parseLrc('[00:01]Meet at [10:30]').lines).toEqual([{ timeMs: 1000, text: 'Meet at [10:30]' }]);
});

test('an offset tag applies wherever it stands', () => {
    expect(parseLrc('[00:02.00]Line\n[Offset:500]').lines).toEqual([{ timeMs: 1500, text: 'Line' }]);
});

test('timed lines in any order come back in time order', () => {
    const timedLine = fc.record({ timeMs: fc.nat(7_200_000), text: fc.lorem() });
    fc.assert(
        fc.property(fc.array(timedLine), (lines) => {
            const text = lines.map((line) => formatTimestamp(line.timeMs) + line.text).join('\n');

            expect(parseLrc(text).lines).toEqual(
                [...lines].sort((left, right) => left.timeMs - right.timeMs),
            );
        }),
        PROPERTY_OPTIONS,
    );
});

test('the line ending never changes the result', () => {
    const fragment = fc.constantFrom('[00:01.00]', '[1:2]', '[ar:x]', '[offset:9]', '<0:1>', '[', ' ', 'la');
    const line = fc.array(fragment, { maxLength: 4 }).map((fragments) => fragments.join(''));
    fc.assert(
        fc.property(fc.array(line), fc.constantFrom('\r', '\r\n'), (lines, lineEnding) => {
            expect(parseLrc(lines.join(lineEnding))).toEqual(parseLrc(lines.join('\n')));
        }),
        PROPERTY_OPTIONS,
    );
});

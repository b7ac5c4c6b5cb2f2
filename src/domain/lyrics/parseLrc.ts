import type { LyricLine, ParsedLyrics } from './lyrics';

const LINE_BREAK = /\r\n|\r|\n/;
/** Lyrics copied from a web page have these, which would keep a long line from wrapping between words. */
const NO_BREAK_SPACE = /\u00a0/g;
const LEADING_TIMESTAMP = /\s*\[(\d{1,4}):(\d{1,2})(?:[.:,](\d{1,6}))?\]/gy;
const WORD_TIMESTAMP = /<\d{1,4}:\d{1,2}(?:[.:,]\d{1,6})?>/g;
const METADATA_TAG = /^\[(ti|ar|al|au|lr|by|length|offset|re|tool|ve|id|la)\s*:(.*)\]$/i;

interface SourceLine {
    timesMs: number[];
    text: string;
}

function removeWordTimestamps(text: string): string {
    const words = text.replace(WORD_TIMESTAMP, '');
    return (words === text ? text : words.replace(/\s+/g, ' ')).trim();
}

function parseLine(line: string): SourceLine {
    const timesMs: number[] = [];
    let textStart = 0;
    for (const [timestamp, minutes, seconds, fraction = '0'] of line.matchAll(LEADING_TIMESTAMP)) {
        timesMs.push(Number(minutes) * 60_000 + Math.round(Number(`${seconds}.${fraction}`) * 1000));
        textStart += timestamp.length;
    }
    return { timesMs, text: removeWordTimestamps(line.slice(textStart)) };
}

function readOffsetMs(lines: readonly string[]): number {
    const offsetTag = lines
        .map((line) => METADATA_TAG.exec(line))
        .find((tag) => tag?.[1]?.toLowerCase() === 'offset');
    return Number.parseInt(offsetTag?.[2] ?? '', 10) || 0;
}

/** Sorts by time. An untimed line stays after the line that it follows in the file. */
function createSyncedLines(sourceLines: readonly SourceLine[], offsetMs: number): LyricLine[] {
    const entries: { line: LyricLine; sortTimeMs: number; index: number }[] = [];
    let previousTimeMs = -1;
    for (const { timesMs, text } of sourceLines) {
        for (const timeMs of timesMs) {
            const line = { timeMs: Math.max(0, timeMs - offsetMs), text };
            entries.push({ line, sortTimeMs: timeMs, index: entries.length });
        }
        if (timesMs.length === 0 && text !== '') {
            entries.push({ line: { timeMs: null, text }, sortTimeMs: previousTimeMs, index: entries.length });
        }
        previousTimeMs = timesMs[0] ?? previousTimeMs;
    }
    return entries
        .sort((left, right) => left.sortTimeMs - right.sortTimeMs || left.index - right.index)
        .map(({ line }) => line);
}

/** Keeps blank lines only between stanzas. */
function createPlainLines(sourceLines: readonly SourceLine[]): LyricLine[] {
    const hasText = sourceLines.map(({ text }) => text !== '');
    return sourceLines
        .slice(hasText.indexOf(true), hasText.lastIndexOf(true) + 1)
        .map(({ text }) => ({ timeMs: null, text }));
}

/** Parses LRC or plain text. It never throws: a malformed line is kept as untimed text. */
export function parseLrc(text: string): ParsedLyrics {
    const lines = text
        .replace(NO_BREAK_SPACE, ' ')
        .split(LINE_BREAK)
        .map((line) => line.trim());
    const sourceLines = lines.filter((line) => !METADATA_TAG.test(line)).map(parseLine);
    const synced = sourceLines.some(({ timesMs }) => timesMs.length > 0);
    return {
        synced,
        lines: synced ? createSyncedLines(sourceLines, readOffsetMs(lines)) : createPlainLines(sourceLines),
    };
}

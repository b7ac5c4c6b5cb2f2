import { TimestampFormat, type ILyricsTag } from 'music-metadata';
import type { LyricLine, ParsedLyrics } from '../lyrics/lyrics';
import { parseLrc } from '../lyrics/parseLrc';
import type { NativeTag } from './nativeTags';

const TEXT_TAG_NAME = /^(USLT|ULT|©LYR|LYRICS(-\w+)?|(UN)?SYNCED ?LYRICS)$/;
const LEADING_LINE_BREAK = /^[\r\n]/;

/** A SYLT frame times either whole lines, or syllables with a line break before the first of each line. */
function parseSyltFrame({ timeStampFormat, syncText }: ILyricsTag): ParsedLyrics {
    const synced = timeStampFormat === TimestampFormat.milliseconds;
    const hasSyllables = syncText.some(({ text }) => LEADING_LINE_BREAK.test(text));
    const lines: LyricLine[] = [];
    for (const { text, timestamp = 0 } of syncText) {
        const previousLine = lines[lines.length - 1];
        if (previousLine && hasSyllables && !LEADING_LINE_BREAK.test(text)) {
            previousLine.text += text;
        } else {
            lines.push({ timeMs: synced ? timestamp : null, text });
        }
    }
    return { synced, lines: lines.map(({ timeMs, text }) => ({ timeMs, text: text.trim() })) };
}

function parseLyricsTag({ name, value }: NativeTag): ParsedLyrics | null {
    const frame = value as Partial<ILyricsTag> | undefined;
    if (name === 'SYLT' && frame?.syncText) {
        return parseSyltFrame(value as ILyricsTag);
    }
    if (TEXT_TAG_NAME.test(name)) {
        return parseLrc(typeof value === 'string' ? value : (frame?.text ?? ''));
    }
    return null;
}

/** Returns the first synced lyrics, or else the first plain ones. */
export function readTagLyrics(tags: readonly NativeTag[]): ParsedLyrics | null {
    const candidates = tags
        .flatMap((tag) => parseLyricsTag(tag) ?? [])
        .filter(({ lines }) => lines.some(({ text }) => text !== ''));
    return candidates.find(({ synced }) => synced) ?? candidates[0] ?? null;
}

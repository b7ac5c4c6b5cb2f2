/** The sources of lyrics, in order of priority. */
export const LYRICS_KINDS = ['lrc', 'embedded', 'online'] as const;

export type LyricsKind = (typeof LYRICS_KINDS)[number];

export interface LyricLine {
    timeMs: number | null;
    text: string;
}

export interface ParsedLyrics {
    /** True if any line has a time. */
    synced: boolean;
    lines: LyricLine[];
}

/** `'undecodable'` stands for karaoke text in a legacy encoding. */
export type EmbeddedLyrics = ParsedLyrics | 'undecodable' | null;

export interface Lyrics extends ParsedLyrics {
    kind: LyricsKind;
}

/** Text that is highlighted as one unit, from `startMs` until the next cue starts. */
export interface Cue {
    text: string;
    /** `null` for untimed text, which is never highlighted. */
    startMs: number | null;
}

/** Joins lines that share a time, such as a lyric and its translation. */
export function createCues(lines: readonly LyricLine[]): Cue[] {
    const cues: Cue[] = [];
    for (const { timeMs, text } of lines) {
        const previousCue = cues[cues.length - 1];
        if (timeMs !== null && previousCue?.startMs === timeMs) {
            previousCue.text += previousCue.text === '' || text === '' ? text : `\n${text}`;
        } else {
            cues.push({ text, startMs: timeMs });
        }
    }
    return cues;
}

/** Returns the index of the last cue that has started at `positionMs`, or -1 before the first. */
export function findCurrentCueIndex(cues: readonly Cue[], positionMs: number): number {
    let currentIndex = -1;
    cues.forEach(({ startMs }, index) => {
        if (startMs !== null && startMs <= positionMs) {
            currentIndex = index;
        }
    });
    return currentIndex;
}

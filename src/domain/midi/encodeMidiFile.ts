import { encodeText } from '../text/encodeText';

export interface Note {
    /** 60 is middle C. */
    key: number;
    startBeat: number;
    beatCount: number;
}

export interface Part {
    /** From 0. `DRUM_CHANNEL` plays a drum kit. */
    channel: number;
    /** The General MIDI instrument, from 0. */
    program: number;
    velocity: number;
    notes: Note[];
}

export interface Score {
    title: string;
    beatsPerMinute: number;
    parts: Part[];
}

interface TimedMessage {
    tick: number;
    bytes: number[];
}

export const DRUM_CHANNEL = 9;

const TICKS_PER_BEAT = 96;
const NOTE_OFF = 0x80;
const NOTE_ON = 0x90;
const PROGRAM_CHANGE = 0xc0;
const META_TYPES = { trackName: 0x03, endOfTrack: 0x2f, tempo: 0x51 };

/** Returns notes of equal length that follow each other from `startBeat`. */
export function createNoteSequence(keys: number[], startBeat: number, beatCount: number): Note[] {
    return keys.map((key, index) => ({ key, startBeat: startBeat + index * beatCount, beatCount }));
}

export function createChord(keys: number[], startBeat: number, beatCount: number): Note[] {
    return keys.map((key) => ({ key, startBeat, beatCount }));
}

function encodeBigEndian(value: number, byteCount: number): number[] {
    return Array.from({ length: byteCount }, (_, index) => (value >> (8 * (byteCount - 1 - index))) & 0xff);
}

function encodeVariableLength(value: number): number[] {
    const bytes = [value & 0x7f];
    for (let rest = value >> 7; rest > 0; rest >>= 7) {
        bytes.unshift((rest & 0x7f) | 0x80);
    }
    return bytes;
}

function encodeMetaEvent(type: number, content: number[]): number[] {
    return [0xff, type, ...encodeVariableLength(content.length), ...content];
}

function encodeChunk(id: string, content: number[]): number[] {
    return [...encodeText(id), ...encodeBigEndian(content.length, 4), ...content];
}

function listMessages({ channel, program, velocity, notes }: Part): TimedMessage[] {
    const convertToTick = (beat: number) => Math.round(beat * TICKS_PER_BEAT);
    return [
        { tick: 0, bytes: [PROGRAM_CHANGE | channel, program] },
        ...notes.flatMap(({ key, startBeat, beatCount }) => [
            { tick: convertToTick(startBeat), bytes: [NOTE_ON | channel, key, velocity] },
            { tick: convertToTick(startBeat + beatCount), bytes: [NOTE_OFF | channel, key, 0] },
        ]),
    ];
}

/** Returns `score` as a Standard MIDI File of format 0. The notes of each part must be in order. */
export function encodeMidiFile({ title, beatsPerMinute, parts }: Score): Uint8Array {
    const microsecondsPerBeat = Math.round(60_000_000 / beatsPerMinute);
    const messages = [
        { tick: 0, bytes: encodeMetaEvent(META_TYPES.trackName, [...encodeText(title)]) },
        { tick: 0, bytes: encodeMetaEvent(META_TYPES.tempo, encodeBigEndian(microsecondsPerBeat, 3)) },
        ...parts.flatMap(listMessages).sort((first, second) => first.tick - second.tick),
    ];
    const events = messages.flatMap(({ tick, bytes }, index) => [
        ...encodeVariableLength(tick - (messages[index - 1]?.tick ?? 0)),
        ...bytes,
    ]);
    const [format, trackCount] = [0, 1];
    const header = [format, trackCount, TICKS_PER_BEAT].flatMap((field) => encodeBigEndian(field, 2));
    return Uint8Array.from([
        ...encodeChunk('MThd', header),
        ...encodeChunk('MTrk', [...events, 0, ...encodeMetaEvent(META_TYPES.endOfTrack, [])]),
    ]);
}

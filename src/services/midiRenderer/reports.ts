import { z } from 'zod/v3';
import { decodeText } from '@/domain/text/decodeText';
import { BANK_REFUSALS, MIDI_REFUSALS, type BankInspection, type MidiInspection } from './MidiRenderer';

const bytesSchema = z.array(z.number());

const midiReportSchema = z.union([
    z.object({ refusal: z.enum(MIDI_REFUSALS) }),
    z.object({
        title: bytesSchema,
        durationMs: z.number(),
        lyrics: z.array(z.object({ timeMs: z.number(), text: bytesSchema })),
    }),
]);

const bankReportSchema = z.union([
    z.object({ refusal: z.enum(BANK_REFUSALS) }),
    z.object({ presetCount: z.number() }),
]);

/** Matches an empty title, and the names that sequencers give a first track by default. */
const PLACEHOLDER_TITLE =
    /^(untitled|unnamed|seq(uence)?|tempo|conductor|control|master|soft karaoke)? ?(track)?[ -]?\d{0,2}$/i;

/** MIDI declares no text encoding, so text that is not Unicode is ambiguous and yields `null`. */
function decodeMidiText(bytes: number[]): string | null {
    try {
        return decodeText(Uint8Array.from(bytes)).trim();
    } catch {
        return null;
    }
}

/** Parses the JSON of `createMidiReport` in cpp/midi/src/Reports.h. */
export function parseMidiReport(json: string): MidiInspection {
    const report = midiReportSchema.parse(JSON.parse(json));
    if ('refusal' in report) {
        return report;
    }
    const title = decodeMidiText(report.title) ?? '';
    const lines = report.lyrics.flatMap(({ timeMs, text: bytes }) => {
        const text = decodeMidiText(bytes);
        return text === null ? [] : [{ timeMs, text }];
    });
    const hasUndecodableLyrics = lines.length < report.lyrics.length;
    return {
        info: {
            title: PLACEHOLDER_TITLE.test(title) ? null : title,
            durationMs: report.durationMs,
            lyrics: hasUndecodableLyrics ? [] : lines,
            hasUndecodableLyrics,
        },
    };
}

/** Parses the JSON of `createBankReport` in cpp/midi/src/Reports.h. */
export function parseBankReport(json: string): BankInspection {
    return bankReportSchema.parse(JSON.parse(json));
}

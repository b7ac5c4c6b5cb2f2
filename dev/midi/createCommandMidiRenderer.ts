import { readAllBytes } from '@/domain/files/readableFile';
import type { FileSystem } from '@/services/fileSystem/FileSystem';
import type { MidiRenderer } from '@/services/midiRenderer/MidiRenderer';
import { parseBankReport, parseMidiReport } from '@/services/midiRenderer/reports';

/** The operations of the render-midi command, on the content of files. */
export interface MidiCommand {
    /** Resolves with the JSON report. */
    inspectFile(kind: 'midi' | 'bank', bytes: Uint8Array): Promise<string>;
    /** Resolves with the WAV file. Empty `bankBytes` select the built-in bank. */
    renderFile(
        midiBytes: Uint8Array,
        bankBytes: Uint8Array,
        signal: AbortSignal,
        reportProgress: (fraction: number) => void,
    ): Promise<Uint8Array>;
}

const SIGNATURE_LENGTH = 12;
const MIDI_SIGNATURE = /^MThd|RMID$/;

/** Runs the real renderer on the files of a fake file system. */
export function createCommandMidiRenderer(fileSystem: FileSystem, command: MidiCommand): MidiRenderer {
    const readFile = async (path: string) => readAllBytes(await fileSystem.openFile(path));

    return {
        async inspectMidiFile(path) {
            const bytes = await readFile(path);
            // Every imported file is inspected, and ordinary audio must not need a C++ compiler.
            return MIDI_SIGNATURE.test(String.fromCharCode(...bytes.subarray(0, SIGNATURE_LENGTH)))
                ? parseMidiReport(await command.inspectFile('midi', bytes))
                : { refusal: 'notMidi' };
        },
        inspectSoundBank: async (path) =>
            parseBankReport(await command.inspectFile('bank', await readFile(path))),
        async renderMidiFile({ midiPath, bankPath, outputPath, signal }, reportProgress) {
            const midiBytes = await readFile(midiPath);
            const bankBytes = bankPath === null ? new Uint8Array() : await readFile(bankPath);
            if (signal.aborted) {
                throw new Error(`The render of midiPath ${midiPath} was aborted`);
            }
            await fileSystem.writeFile(
                outputPath,
                await command.renderFile(midiBytes, bankBytes, signal, reportProgress),
            );
        },
    };
}

import { execFileSync } from 'node:child_process';
import type { FileSystem } from '@/services/fileSystem/FileSystem';
import type { MidiRenderer } from '@/services/midiRenderer/MidiRenderer';
import { createCommandMidiRenderer } from './createCommandMidiRenderer';
import {
    buildRenderMidi,
    createInspectArguments,
    createRenderArguments,
    withArgumentFiles,
    type CommandArgument,
} from './renderMidiCommand';

/** The process runs synchronously, so that it takes no time on Jest's fake clock. */
function runRenderMidi(commandArguments: CommandArgument[]): Promise<Buffer> {
    return withArgumentFiles(commandArguments, (textArguments) =>
        execFileSync(buildRenderMidi(), textArguments, { maxBuffer: Infinity, stdio: 'pipe' }),
    );
}

export function createNodeMidiRenderer(fileSystem: FileSystem): MidiRenderer {
    return createCommandMidiRenderer(fileSystem, {
        inspectFile: async (kind, bytes) => String(await runRenderMidi(createInspectArguments(kind, bytes))),
        renderFile: (midiBytes, bankBytes) => runRenderMidi(createRenderArguments(midiBytes, bankBytes)),
    });
}

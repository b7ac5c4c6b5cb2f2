import { readAllBytes } from '@/domain/files/readableFile';
import { createChord, encodeMidiFile } from '@/domain/midi/encodeMidiFile';
import type { RenderRequest } from '@/services/midiRenderer/MidiRenderer';
import type { TestDevice } from './createTestDevice';

/** Returns a file of one piano note, whose audio lasts `seconds`. */
export function createMidiFile(title: string, seconds = 10) {
    const parts = [{ channel: 0, program: 0, velocity: 100, notes: createChord([69], 0, seconds - 2) }];
    return { name: `${title}.mid`, bytes: encodeMidiFile({ title, beatsPerMinute: 60, parts }) };
}

/** Resolves with the content of the file that the player has loaded. */
export async function readLoadedAudio({ services: { fileSystem, player } }: TestDevice): Promise<Uint8Array> {
    const url = player.state.currentItem?.url;
    const path = fileSystem.listAllPaths().find((candidate) => fileSystem.getUrl(candidate) === url);
    if (path === undefined) {
        throw new Error(`No file in app storage has the player's url ${url}`);
    }
    return readAllBytes(await fileSystem.openFile(path));
}

/** Suspends every render at 40% until `resumeRenders`. Later renders run at once. */
export function suspendRenders({ services: { midiRenderer } }: TestDevice) {
    const { renderMidiFile } = midiRenderer;
    const requests: RenderRequest[] = [];
    let resumeRenders = (): void => undefined;
    const resumption = new Promise<void>((resolve) => {
        resumeRenders = resolve;
    });
    midiRenderer.renderMidiFile = async (request, reportProgress) => {
        requests.push(request);
        reportProgress(0.4);
        await resumption;
        return renderMidiFile(request, reportProgress);
    };
    return { requests, resumeRenders };
}

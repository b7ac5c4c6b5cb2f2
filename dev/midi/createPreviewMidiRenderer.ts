import type { FileSystem } from '@/services/fileSystem/FileSystem';
import type { MidiRenderer } from '@/services/midiRenderer/MidiRenderer';
import { createCommandMidiRenderer } from './createCommandMidiRenderer';

/** A WAV file starts with "RIFF" and the number of bytes that follow these eight. */
const RIFF_HEADER_LENGTH = 8;

async function postFiles(url: string, files: Uint8Array[], signal?: AbortSignal): Promise<Response> {
    const response = await fetch(url, { method: 'POST', body: new Blob(files as BlobPart[]), signal });
    if (!response.ok) {
        throw new Error(`${url} answered ${response.status}: ${await response.text()}`);
    }
    return response;
}

/** The server streams the audio as it is rendered, so the share that has arrived is the progress. */
async function receiveWav(
    response: Response,
    reportProgress: (fraction: number) => void,
): Promise<Uint8Array> {
    const header = new Uint8Array(RIFF_HEADER_LENGTH);
    let receivedByteCount = 0;
    const counter = new TransformStream<Uint8Array, Uint8Array>({
        transform(chunk, controller) {
            if (receivedByteCount < RIFF_HEADER_LENGTH) {
                header.set(chunk.subarray(0, RIFF_HEADER_LENGTH - receivedByteCount), receivedByteCount);
            } else {
                reportProgress(
                    receivedByteCount / (RIFF_HEADER_LENGTH + new DataView(header.buffer).getUint32(4, true)),
                );
            }
            receivedByteCount += chunk.length;
            controller.enqueue(chunk);
        },
    });
    return new Uint8Array(await new Response(response.body?.pipeThrough(counter)).arrayBuffer());
}

/** Runs the real renderer on the dev server. */
export function createPreviewMidiRenderer(fileSystem: FileSystem): MidiRenderer {
    return createCommandMidiRenderer(fileSystem, {
        inspectFile: async (kind, bytes) => (await postFiles(`/midi/inspect-${kind}`, [bytes])).text(),
        async renderFile(midiBytes, bankBytes, signal, reportProgress) {
            const url = `/midi/render?midiByteCount=${midiBytes.length}`;
            return receiveWav(await postFiles(url, [midiBytes, bankBytes], signal), reportProgress);
        },
    });
}

import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { buffer, text } from 'node:stream/consumers';
import { promisify } from 'node:util';
import {
    BUILD_SCRIPT_PATH,
    createInspectArguments,
    createRenderArguments,
    withArgumentFiles,
    type CommandArgument,
} from '../midi/renderMidiCommand';

function parseRequest({ pathname, searchParams }: URL, body: Uint8Array): CommandArgument[] {
    switch (pathname) {
        case '/midi/inspect-midi':
            return createInspectArguments('midi', body);
        case '/midi/inspect-bank':
            return createInspectArguments('bank', body);
        case '/midi/render': {
            const midiByteCount = Number(searchParams.get('midiByteCount'));
            return createRenderArguments(body.subarray(0, midiByteCount), body.subarray(midiByteCount));
        }
        default:
            throw new Error(`No MIDI endpoint has the pathname ${pathname}`);
    }
}

async function streamOutput(
    executablePath: string,
    textArguments: string[],
    response: ServerResponse,
): Promise<void> {
    const command = spawn(executablePath, textArguments);
    response.on('close', () => command.stdout.destroy());
    command.stdout.pipe(response, { end: false });
    const [errorText, [exitCode]] = await Promise.all([text(command.stderr), once(command, 'close')]);
    if (exitCode === 0) {
        response.end();
    } else if (response.headersSent) {
        response.destroy();
    } else {
        throw new Error(errorText);
    }
}

/** Runs render-midi on the files in the request body, and answers with its output. */
export async function serveMidiRenderer(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const commandArguments = parseRequest(
        new URL(request.url ?? '', 'http://localhost'),
        await buffer(request),
    );
    const { stdout: executablePath } = await promisify(execFile)(BUILD_SCRIPT_PATH);
    if (!response.destroyed) {
        await withArgumentFiles(commandArguments, (textArguments) =>
            streamOutput(executablePath.trim(), textArguments, response),
        );
    }
}

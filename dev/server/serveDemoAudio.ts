import type { IncomingMessage, ServerResponse } from 'node:http';
import { synthesizeWav } from '../demo/synthesizeWav';

/** Serves `/demo-audio/<seed>-<seconds>.wav`, with the range support that seeking needs. */
export async function serveDemoAudio(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const nameMatch = /^\/demo-audio\/(\d+)-(\d{1,3})\.wav$/.exec(request.url ?? '');
    if (!nameMatch) {
        response.writeHead(404).end();
        return;
    }
    const wav = synthesizeWav(Number(nameMatch[1]), Number(nameMatch[2]));
    const rangeMatch = /^bytes=(\d+)-(\d*)$/.exec(request.headers.range ?? '');
    const start = Number(rangeMatch?.[1] ?? 0);
    const body = wav.subarray(start, rangeMatch?.[2] ? Number(rangeMatch[2]) + 1 : undefined);
    response.writeHead(rangeMatch ? 206 : 200, {
        'Accept-Ranges': 'bytes',
        'Content-Length': body.length,
        'Content-Range': `bytes ${start}-${start + body.length - 1}/${wav.length}`,
        'Content-Type': 'audio/wav',
    });
    response.end(body);
}

// SKELETON(midi): not implemented yet.
import type { IncomingMessage, ServerResponse } from 'node:http';

export async function serveMidiRenderer(_request: IncomingMessage, response: ServerResponse): Promise<void> {
    response.writeHead(501).end();
}

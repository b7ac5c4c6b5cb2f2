import type { IncomingMessage, ServerResponse } from 'node:http';
import { serveDemoAudio } from './serveDemoAudio';
import { serveFont } from './serveFont';
import { serveMidiRenderer } from './serveMidiRenderer';

const ENDPOINTS = [
    { prefix: '/demo-audio/', serve: serveDemoAudio },
    { prefix: '/fonts/', serve: serveFont },
    { prefix: '/midi/', serve: serveMidiRenderer },
];

/** Answers the preview's own endpoints, and calls `next` for every other request. */
export function handleDevRequest(request: IncomingMessage, response: ServerResponse, next: () => void): void {
    const endpoint = ENDPOINTS.find(({ prefix }) => request.url?.startsWith(prefix));
    if (endpoint) {
        endpoint.serve(request, response).catch((error) => response.writeHead(500).end(String(error)));
    } else {
        next();
    }
}

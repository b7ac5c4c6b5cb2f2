import { readFile } from 'node:fs/promises';
import type { IncomingMessage, ServerResponse } from 'node:http';

const FONT_VARIANTS = ['300Light', '400Regular', '500Medium', '600SemiBold'];

/** Serves `/fonts/<variant>.ttf` from the Inter package. */
export async function serveFont(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const variant = FONT_VARIANTS.find((name) => request.url === `/fonts/${name}.ttf`);
    if (!variant) {
        response.writeHead(404).end();
        return;
    }
    const font = await readFile(
        `${__dirname}/../../node_modules/@expo-google-fonts/inter/${variant}/Inter_${variant}.ttf`,
    );
    response.writeHead(200, { 'Content-Type': 'font/ttf', 'Cache-Control': 'max-age=86400' }).end(font);
}

import { request, type FullConfig } from '@playwright/test';

const BUILD_TIMEOUT_MS = 900_000;

/** Requests the bundle once, so that no test spends its timeout on the first build. */
export default async function buildPreviewBundle(config: FullConfig): Promise<void> {
    const client = await request.newContext({
        baseURL: config.projects[0]?.use.baseURL,
        timeout: BUILD_TIMEOUT_MS,
    });
    const html = await (await client.get('/')).text();
    const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1] ?? '';
    const response = await client.get(bundlePath.replaceAll('&amp;', '&'));
    if (!response.ok()) {
        throw new Error(
            `Building the preview failed with status ${response.status()}: ${await response.text()}`,
        );
    }
}

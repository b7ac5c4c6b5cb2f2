import type { PreviewDriver } from './test';

export async function openImportExport(app: PreviewDriver): Promise<void> {
    await app.tapButton('Settings');
    await app.tapButton('Import and export');
}

/** Picks a CSV file that rates tracks of the demo library. */
export function pickDemoRatings(app: PreviewDriver): Promise<void> {
    return app.pickFiles('Import ratings', ['../demo/ratings.csv']);
}

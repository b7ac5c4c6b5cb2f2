import { defineScreenshots } from '../support/defineScreenshots';
import type { PreviewDriver } from '../support/test';

async function searchOnline(app: PreviewDriver, modeLabel: string) {
    await app.panel.getByLabel('Lyrics service').selectOption(modeLabel);
    await app.tapButton('Search online');
}

defineScreenshots('Lyrics and their sources', async (app, captureScreen) => {
    await app.openApp();
    await app.tapButton('Lyrics');
    await captureScreen('lyrics-synced');
    await app.phone.getByTestId('synced-lyrics').hover();
    await app.page.mouse.wheel(0, 240);
    await captureScreen('lyrics-scrolled');
    await app.tapButton('Back to current line');
    await searchOnline(app, 'Fail');
    await captureScreen('lyrics-synced-offline');
    await searchOnline(app, 'Found (synced)');
    await app.phone.getByText('Half a song from home').waitFor();
    await app.tapButton('Lyrics source');
    await captureScreen('lyrics-sources');
    await app.tapButton('Search for other lyrics');
    await captureScreen('lyrics-search');
    await app.tapButton('Half a Song from Home (Live)');
    await captureScreen('lyrics-plain');
    await app.pickFiles('Attach .lrc', ['lrc/translation_shared_timestamp.lrc']);
    await app.pickFiles('Attach .lrc', ['lrc/legacy_gbk.lrc']);
    await captureScreen('lyrics-encoding-error');
});

defineScreenshots('Lyrics without lines', async (app, captureScreen) => {
    await app.openApp();
    await app.tapButton('Next');
    await app.tapButton('Lyrics');
    await captureScreen('lyrics-none');
    await searchOnline(app, 'Fail');
    await captureScreen('lyrics-offline');
    await searchOnline(app, 'Not found');
    await captureScreen('lyrics-not-found');
    await searchOnline(app, 'Instrumental');
    await app.tapButton('Half a Song from Home (Piano Version)');
    await captureScreen('lyrics-instrumental');
});

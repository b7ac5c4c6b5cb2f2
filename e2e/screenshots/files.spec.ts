import { defineScreenshots } from '../support/defineScreenshots';
import { swipeRow } from '../support/swipeRow';

defineScreenshots('Files and its actions', async (app, captureScreen) => {
    await app.openApp();
    await app.tapButton('Files');
    await app.getButton('Rooftop Waltz').waitFor();
    await captureScreen('files');
    await swipeRow(app, 'Marmalade');
    await captureScreen('files-swipe');
    await app.getButton('Tailwind').click({ delay: 900 });
    await captureScreen('files-actions');
    await app.tapButton('Rename');
    await captureScreen('files-rename');
    await app.tapButton('Cancel');
    await app.getButton('Tailwind').click({ delay: 900 });
    await app.tapButton('Delete');
    await captureScreen('files-delete');
    await app.tapButton('Cancel');
    await app.phone.getByRole('searchbox').fill('polka');
    await captureScreen('files-no-results');
});

defineScreenshots('Files during an import', async (app, captureScreen) => {
    await app.openApp({ scenario: 'empty' });
    await app.tapButton('Files');
    await captureScreen('files-empty');
    await app.pickFiles('Import', [
        '../public/demo-files/paper-kites.flac',
        '../public/demo-files/top-floor.mp3',
        'audio/id3v23_utf16.mp3',
        'audio/html_content.mp3',
        'lrc/basic.lrc',
    ]);
    await app.phone.getByText('Imported 3 files').waitFor();
    await captureScreen('files-summary');
    await app.tapButton('Dismiss basic.lrc');
    await app.panel.getByLabel('Copying is slow').check();
    await app.pickFiles('Import', [
        'audio/alac.m4a',
        'audio/rate_80.m4a',
        'audio/sylt.mp3',
        'audio/no_tags.mp3',
    ]);
    await app.phone.getByText('Importing 2 of 4').waitFor();
    await captureScreen('files-progress');
});

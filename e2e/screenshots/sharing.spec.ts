import { defineScreenshots } from '../support/defineScreenshots';

defineScreenshots('sharing: Share Ratings', async (app, captureScreen) => {
    await app.openApp();
    await app.tapButton('Settings');
    await app.tapButton('Share Ratings');
    await captureScreen('share-ratings');
    await app.tapButton('Label');
    await captureScreen('share-label');
    await app.tapButton('Cancel');
    await app.tapButton(/^\d+ tracks$/);
    await captureScreen('share-tracks');
    await app.tapButton('Close');
    await app.tapButton('Message');
    await captureScreen('share-message');
    await app.tapButton('Close');
    await app.tapButton('What to share');
    await captureScreen('share-scope');
    await app.phone.getByRole('radio', { name: 'One track' }).click();
    await captureScreen('share-one-track');
});

defineScreenshots('sharing: a list too long for the QR code', async (app, captureScreen) => {
    await app.openApp({ scenario: 'large' });
    await app.tapButton('Settings');
    await app.tapButton('Share Ratings');
    await app.phone.getByTestId('share-card').waitFor();
    await captureScreen('share-long');
    await app.phone.getByText('Nothing else is sent.').scrollIntoViewIfNeeded();
    await captureScreen('share-long-contents');
});

defineScreenshots('sharing: Import Share and the shared list', async (app, captureScreen) => {
    await app.openApp();
    await app.panel.getByRole('button', { name: 'Receive a share' }).click();
    await captureScreen('import-share');
    await app.tapButton('Favorites to rate');
    await captureScreen('import-share-filtered');
    await app.tapButton('Show all');
    await app.tapButton('Afterglow Avenue');
    await app.tapButton('Save to Playlists');
    await captureScreen('import-share-saved');
    await app.tapButton('Open list');
    await captureScreen('shared-list');
    await app.tapButton('More');
    await captureScreen('shared-list-menu');
});

defineScreenshots('sharing: empty and error states', async (app, captureScreen) => {
    await app.openApp({ scenario: 'empty' });
    await app.tapButton('Settings');
    await app.tapButton('Share Ratings');
    await captureScreen('share-empty');
    await app.tapButton('Back');
    await app.tapButton('Import Share');
    await captureScreen('import-share-empty');
    await app.pickFiles('Choose file', ['lrc/basic.lrc']);
    await captureScreen('import-share-error');
    await app.pickFiles('Choose file', ['formats/share-v1.starling']);
    await captureScreen('import-share-none-found');
    await app.tapButton('Save to Playlists');
    await app.tapButton('Open list');
    await captureScreen('shared-list-none-found');
});

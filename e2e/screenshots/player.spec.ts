import { defineScreenshots } from '../support/defineScreenshots';

defineScreenshots('Now Playing and the queue', async (app, captureScreen) => {
    await app.openApp();
    await app.tapButton('Play');
    await captureScreen('now-playing');
    await app.getStars('Afterglow Avenue').getByTestId('star-2').click();
    await captureScreen('now-playing-undo');
    await app.tapButton('Queue');
    await captureScreen('queue');
    await app.tapButton('Edit');
    await captureScreen('queue-editing');
});

defineScreenshots('a fresh install and Settings', async (app, captureScreen) => {
    await app.openApp({ scenario: 'empty' });
    await captureScreen('nothing-playing');
    await app.tapButton('Settings');
    await captureScreen('settings');
    await app.tapButton('About');
    await captureScreen('about');
    await app.tapButton('Licenses');
    await captureScreen('licenses');
    await app.tapButton('react');
    await captureScreen('license-text');
});

defineScreenshots('failures of the whole app', async (app, captureScreen) => {
    await app.openApp({ scenario: 'empty', timePicker: 'throwing' });
    await app.tapButton('Settings');
    await app.panel.getByLabel('Storage writes fail').check();
    await app.phone.getByRole('switch', { name: 'Find lyrics automatically' }).click();
    await app.getButton('Dismiss').waitFor();
    await captureScreen('storage-write-failed');
    await app.tapButton('Schedules');
    await app.tapButton('New schedule');
    await captureScreen('error-boundary');
    await app.openApp({ scenario: 'empty', storage: 'unreadable' });
    await captureScreen('storage-unreadable');
});

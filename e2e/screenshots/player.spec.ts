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
    await app.openApp({ scenario: 'empty', storage: 'unreadable' });
    await captureScreen('storage-unreadable');
});

import { defineScreenshots } from '../support/defineScreenshots';

defineScreenshots('library access', async (app, captureScreen) => {
    const selectOption = (label: string, value: string) => app.panel.getByLabel(label).selectOption(value);

    await app.openApp({ scenario: 'empty' });
    await app.tapButton('Library');
    await captureScreen('library-access-explanation');
    await selectOption('Library prompt answer', 'denied');
    await app.tapButton('Continue');
    await captureScreen('library-access-denied');
    await selectOption('Library scans', 'failing');
    await selectOption('Library access', 'granted');
    await captureScreen('library-scan-failed');
    await selectOption('Library scans', 'unresponsive');
    await app.panel.getByText('Add a library song').click();
    await app.tapButton('Try again');
    await captureScreen('library-scanning');

    await app.openApp();
    await app.tapButton('Library');
    await selectOption('Library access', 'denied');
    await captureScreen('library-access-banner');
    await selectOption('Library scans', 'unresponsive');
    await selectOption('Library access', 'granted');
    await captureScreen('library-scanning-banner');
});

defineScreenshots('library settings', async (app, captureScreen) => {
    for (const system of ['ios', 'android'] as const) {
        await app.openApp({ scenario: 'empty', system });
        await app.tapButton('Settings');
        await captureScreen(`library-settings-${system}`);
    }
});

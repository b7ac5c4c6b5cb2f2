import { defineScreenshots } from '../support/defineScreenshots';
import type { PreviewDriver } from '../support/test';

async function sendToWatch(app: PreviewDriver, title: string) {
    await app.getButton(title).click({ delay: 900 });
    await app.tapButton('Send to watch');
}

async function runTransfer(app: PreviewDriver, title: string, panelButtonName: string) {
    await sendToWatch(app, title);
    await app.phone.getByText('Waiting…').waitFor();
    await app.panel.getByRole('button', { name: panelButtonName }).click();
}

defineScreenshots('sending files to the watch', async (app, captureScreen) => {
    await app.openApp();
    await app.tapButton('Files');
    await app.panel.getByLabel('Watch pairing').selectOption('notPaired');
    await sendToWatch(app, 'Tailwind');
    await captureScreen('watch-not-paired');
    await app.tapButton('Done');
    await app.panel.getByLabel('Watch pairing').selectOption('appNotInstalled');
    await sendToWatch(app, 'Tailwind');
    await captureScreen('watch-app-not-installed');
    await app.tapButton('Done');
    await app.panel.getByLabel('Watch pairing').selectOption('ready');
    await runTransfer(app, 'Tailwind', 'Complete transfers');
    await runTransfer(app, 'Marmalade', 'Advance transfers');
    await captureScreen('watch-sending');
    await app.panel.getByRole('button', { name: 'Fail transfers' }).click();
    await captureScreen('watch-failed');
});

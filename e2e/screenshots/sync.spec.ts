import { FAKE_WEBDAV_LOGIN } from '../../dev/fakes/fakeWebDavLogin';
import { defineScreenshots } from '../support/defineScreenshots';
import type { PreviewDriver } from '../support/test';

async function setCloudMode(app: PreviewDriver, mode: string): Promise<void> {
    await app.panel.getByLabel('Cloud', { exact: true }).selectOption(mode);
}

defineScreenshots('sync with a cloud folder', async (app, captureScreen) => {
    const onlineCheckbox = app.panel.getByLabel('Online', { exact: true });
    const syncSwitch = app.phone.getByRole('switch', { name: 'Cloud sync' });
    const folderOption = app.phone.getByRole('radio', { name: 'Cloud folder' });
    await app.openApp();
    await app.tapButton('Settings');
    await syncSwitch.click();
    await captureScreen('sync-no-location');
    await setCloudMode(app, 'full');
    await folderOption.click();
    await captureScreen('sync-folder-refused');
    await setCloudMode(app, 'online');
    await onlineCheckbox.uncheck();
    await folderOption.click();
    await captureScreen('sync-offline');
    await app.tapButton('Back');
    await app.tapButton('Back');
    await app.phone.getByRole('checkbox', { name: 'Dislike Afterglow Avenue' }).click();
    await captureScreen('now-playing-dislike');
    await app.tapButton('Settings');
    await captureScreen('sync-settings-waiting');
    await syncSwitch.click();
    await onlineCheckbox.check();
    await app.tapButton('Location');
    await captureScreen('sync-off');
    await setCloudMode(app, 'unresponsive');
    await app.tapButton('Turn on sync');
    await captureScreen('sync-progress');
    await app.tapButton('Cancel');
    await setCloudMode(app, 'online');
    await app.tapButton('Turn on sync');
    await captureScreen('sync-synced');
    await app.tapButton('Disconnect');
    await captureScreen('sync-disconnect');
});

defineScreenshots('sync with WebDAV', async (app, captureScreen) => {
    const fillField = (label: string, text: string) =>
        app.phone.getByLabel(label, { exact: true }).fill(text);
    await app.openApp();
    await app.tapButton('Settings');
    await app.tapButton('Location');
    await app.phone.getByRole('radio', { name: 'WebDAV' }).click();
    await captureScreen('webdav-empty');
    await fillField('Address', 'http://cloud.example.com');
    await app.tapButton('Connect');
    await captureScreen('webdav-invalid');
    await fillField('Address', 'cloud.example.com/remote.php/dav/files/listener/Starling');
    await fillField('User name', FAKE_WEBDAV_LOGIN.username);
    await fillField('Password', 'wrong');
    await app.tapButton('Connect');
    await captureScreen('webdav-refused');
    await fillField('Password', FAKE_WEBDAV_LOGIN.password);
    await app.tapButton('Connect');
    await app.getButton('Sync now').waitFor();
    await setCloudMode(app, 'wrongPassword');
    await app.tapButton('Sync now');
    await captureScreen('sync-wrong-password');
    await app.tapButton('Back');
    await captureScreen('sync-settings-problem');
});

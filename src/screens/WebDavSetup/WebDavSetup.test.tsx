import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { FAKE_WEBDAV_LOGIN } from '@dev/fakes/fakeWebDavLogin';
import { SLOW_REQUEST_MS } from '@dev/fakes/createFakeSyncDirectory';
import { pressButton, typeText } from '@dev/testing/interactions';
import { advanceTime, createTestPhone, renderApp } from '@dev/testing/renderApp';
import { selectSyncLocation } from '@/store/sync/slice';

async function renderWebDavForm() {
    const phone = createTestPhone();
    const store = await renderApp(phone);
    await pressButton('Settings');
    await pressButton('Location');
    await pressButton('WebDAV', 'radio');
    return { store, services: phone.services };
}

async function submitForm({ address = 'dav.invalid/ratings', password = FAKE_WEBDAV_LOGIN.password } = {}) {
    await typeText('Address', address);
    await typeText('User name', FAKE_WEBDAV_LOGIN.username);
    await typeText('Password', password);
    await pressButton('Connect');
}

test('a working login returns to the Sync screen and syncs', async () => {
    await renderWebDavForm();

    await submitForm();

    expect(screen.getByRole('radio', { name: 'WebDAV' })).toBeChecked();
    expect(screen.getByText('Synced just now')).toBeOnTheScreen();
});

test('the password reaches neither the state nor the log', async () => {
    const { store, services } = await renderWebDavForm();

    await submitForm({ password: `${FAKE_WEBDAV_LOGIN.password}!` });
    await submitForm();

    expect(JSON.stringify([store.getState(), services.logger.messages])).not.toContain(
        FAKE_WEBDAV_LOGIN.password,
    );
});

test('a wrong password is reported and saves no location', async () => {
    const { store } = await renderWebDavForm();

    await submitForm({ password: 'wrong' });

    expect(screen.getByText('The user name or password is wrong.')).toBeOnTheScreen();
    expect(selectSyncLocation(store.getState())).toBeNull();
});

test('an http address is refused before any request', async () => {
    const { services } = await renderWebDavForm();

    await submitForm({ address: 'http://dav.invalid/ratings' });

    expect(screen.getByText(/Use an https:\/\/ address/)).toBeOnTheScreen();
    expect(services.cloud.directory.requests).toEqual([]);
});

test('each empty field shows its error', async () => {
    await renderWebDavForm();

    await pressButton('Connect');

    expect(screen.getAllByRole('alert')).toHaveLength(3);
});

test("a screen reader speaks a field's error", async () => {
    await renderWebDavForm();
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await submitForm({ address: 'http://dav.invalid/ratings' });

    expect(announce).toHaveBeenCalledWith(expect.stringContaining('Use an https:// address'));
});

test('leaving during the connection test saves no location', async () => {
    const { store, services } = await renderWebDavForm();
    services.cloud.directory.setMode('slow');
    await submitForm();

    await pressButton('Back');
    await pressButton('Discard');
    await advanceTime(4 * SLOW_REQUEST_MS);

    expect(selectSyncLocation(store.getState())).toBeNull();
});

test('"Enter password" opens the form with the saved address', async () => {
    const { services } = await renderWebDavForm();
    await submitForm();
    services.cloud.directory.setMode('wrongPassword');
    await pressButton('Sync now');

    await pressButton('Enter password');

    expect(screen.getByLabelText('Address')).toHaveDisplayValue('https://dav.invalid/ratings/');
});

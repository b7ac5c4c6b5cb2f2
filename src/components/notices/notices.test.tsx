import { screen } from '@testing-library/react-native';
import { pressButton, pressStar } from '@dev/testing/interactions';
import { createTestPhone, renderApp, runEvent } from '@dev/testing/renderApp';
import { playAllTracks } from '@dev/testing/tracks';

async function renderRatedTrack() {
    const phone = createTestPhone();
    phone.services.musicLibrary.setSongs([{ title: 'Canopy' }]);
    const store = await renderApp(phone);
    await runEvent(() => playAllTracks(store));
    await pressStar('Canopy', 4);
    return phone;
}

test('opening a sheet dismisses the notice that would cover it', async () => {
    await renderRatedTrack();
    await pressStar('Canopy', 2);
    const notice = screen.getByText('Canopy rated 2 stars');

    await pressButton('Queue');

    expect(notice).not.toBeOnTheScreen();
});

test('the warning about unsaved changes can be dismissed', async () => {
    const phone = await renderRatedTrack();
    phone.services.storage.faults.failsWrites = true;
    await pressStar('Canopy', 2);
    const warning = screen.getByText(/aren't saved yet/);

    await pressButton('Dismiss');

    expect(warning).not.toBeOnTheScreen();
});

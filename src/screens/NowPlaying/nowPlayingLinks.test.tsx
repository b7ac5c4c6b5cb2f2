import { screen } from '@testing-library/react-native';
import { pressButton } from '@dev/testing/interactions';
import { createTestPhone, renderApp, runEvent } from '@dev/testing/renderApp';

test.each([
    ['the widget', 'starlingplayer://now-playing'],
    ['the playback notification', 'trackplayer://notification.click'],
])('a tap on %s returns to Now Playing', async (_source, url) => {
    const device = createTestPhone();
    await renderApp(device);
    await pressButton('Settings');

    await runEvent(() => device.services.appLifecycle.openUrl(url));

    expect(screen.getByRole('heading', { name: 'Nothing playing' })).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: 'Settings' })).toBeNull();
});

import { screen } from '@testing-library/react-native';
import { pressButton } from '@dev/testing/interactions';
import { createTestPhone, renderApp, runEvent } from '@dev/testing/renderApp';

test('a tap on the widget returns to Now Playing', async () => {
    const device = createTestPhone();
    await renderApp(device);
    await pressButton('Settings');

    await runEvent(() => device.services.appLifecycle.openUrl('starlingplayer://now-playing'));

    expect(screen.getByRole('heading', { name: 'Nothing playing' })).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: 'Settings' })).toBeNull();
});

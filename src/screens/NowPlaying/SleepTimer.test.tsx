import { screen } from '@testing-library/react-native';
import { pressButton } from '@dev/testing/interactions';
import { advanceTime, createTestPhone, renderApp, runEvent } from '@dev/testing/renderApp';
import { playAllTracks } from '@dev/testing/tracks';

async function startSleepTimer(optionTitle: string) {
    const phone = createTestPhone();
    phone.services.musicLibrary.setSongs([{ title: 'Canopy', durationMs: 20_000 }, { title: 'Lichen' }]);
    const store = await renderApp(phone);
    await runEvent(() => playAllTracks(store));
    await pressButton('Sleep timer');
    await pressButton(optionTitle, 'radio');
    return phone.services;
}

function getTimerButton() {
    return screen.getByRole('button', { name: 'Sleep timer' });
}

test('a preset counts down on Now Playing', async () => {
    await startSleepTimer('15 minutes');

    await advanceTime(10_000);

    expect(getTimerButton()).toHaveTextContent('14:50');
});

test('"End of track" shows the time left in the track', async () => {
    await startSleepTimer('End of track');

    await advanceTime(4500);

    expect(getTimerButton()).toHaveTextContent('0:15');
});

test('"End of track" stops before the next track', async () => {
    const { player } = await startSleepTimer('End of track');

    await advanceTime(25_000);

    expect(player.state.isPlaying).toBe(false);
    expect(screen.getByRole('heading', { name: 'Lichen' })).toBeOnTheScreen();
});

test('the timer can be turned off', async () => {
    await startSleepTimer('15 minutes');

    await pressButton('Sleep timer');
    await pressButton('Turn off timer');

    expect(getTimerButton()).not.toHaveTextContent(/\d/);
});

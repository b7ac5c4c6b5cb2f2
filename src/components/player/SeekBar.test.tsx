import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { pressButton } from '@dev/testing/interactions';
import { createTestPhone, renderApp, runEvent } from '@dev/testing/renderApp';
import { playAllTracks } from '@dev/testing/tracks';
import { seekTo } from '@/store/playback/thunks';

const BAR_WIDTH = 300;

function getSeekBar() {
    return screen.getByRole('adjustable', { name: 'Playback position' });
}

/** Shows a 3:00 track that is paused at 0:30. */
async function renderSeekBar() {
    const phone = createTestPhone();
    phone.services.musicLibrary.setSongs([{ title: 'Canopy', durationMs: 180_000 }]);
    const store = await renderApp(phone);
    await runEvent(() => playAllTracks(store));
    await pressButton('Pause');
    await runEvent(() => store.dispatch(seekTo(30_000)));
    await runEvent(() =>
        fireEvent(getSeekBar(), 'layout', { nativeEvent: { layout: { width: BAR_WIDTH } } }),
    );
    return phone.services.player;
}

function dragToCenter(finalState: State): Promise<void> {
    const events = [State.ACTIVE, finalState].map((state) => ({ state, x: BAR_WIDTH / 2 }));
    return runEvent(() => fireGestureHandler(getByGestureTestId('seek-drag'), events));
}

test('a drag seeks to the position where it ends', async () => {
    const player = await renderSeekBar();

    await dragToCenter(State.END);

    expect(player.state.positionMs).toBe(90_000);
});

test('a drag that the system cancels does not seek', async () => {
    const player = await renderSeekBar();

    await dragToCenter(State.CANCELLED);

    expect(player.state.positionMs).toBe(30_000);
});

test.each([
    ['increment', 40_000],
    ['decrement', 20_000],
])("a screen reader's %s seeks by 10 seconds", async (actionName, expectedPositionMs) => {
    const player = await renderSeekBar();

    await runEvent(() => fireEvent(getSeekBar(), 'accessibilityAction', { nativeEvent: { actionName } }));

    expect(player.state.positionMs).toBe(expectedPositionMs);
});

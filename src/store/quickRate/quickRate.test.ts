import { createRatingEvent } from '@dev/fakes/createFakeCompanion';
import { SETTLE_MS } from '@dev/testing/createTestDevice';
import { advanceMinutes } from '@dev/testing/schedules';
import { getStarsByTitle, getTrackByTitle, launchWithSongs } from '@dev/testing/tracks';
import type { RemoteCommand } from '@/services/player/Player';
import { selectCompanionTrack } from '../companion/selectors';
import { selectNotice } from '../notice/slice';
import { playTracks } from '../queue/thunks';
import { editRatings } from '../ratings/thunks';
import { selectSleepTimerSetting } from '../sleepTimer/selectors';
import { setSleepTimer } from '../sleepTimer/thunks';
import { selectAllTracks } from '../tracks/selectors';
import { startQuickRate, undoQuickRateStep } from './thunks';

/** Plays the excerpt of "Canopy". That of "Lichen" is the last. */
async function launchQuickRate() {
    const { store, services } = await launchWithSongs(['Canopy', 'Lichen']);
    const { companion, player } = services;
    store.dispatch(startQuickRate(selectAllTracks(store.getState())));
    await jest.advanceTimersByTimeAsync(SETTLE_MS);

    function rateOnWatch(title: string, stars: number) {
        const track = selectCompanionTrack(store.getState(), getTrackByTitle(store, title));
        companion.sendEvent(createRatingEvent(track, { stars }, 'watch'));
        return jest.advanceTimersByTimeAsync(SETTLE_MS);
    }
    function sendCommand(command: RemoteCommand) {
        player.emit({ type: 'remoteCommand', command });
        return jest.advanceTimersByTimeAsync(SETTLE_MS);
    }
    return { store, player, rateOnWatch, sendCommand };
}

describe('stars from the watch', () => {
    test('start the next excerpt', async () => {
        const { player, rateOnWatch } = await launchQuickRate();

        await rateOnWatch('Canopy', 4);

        expect(player.state.currentItem?.title).toBe('Lichen');
    });

    test('for another track do not end an excerpt that sync has rated', async () => {
        const { store, player, rateOnWatch } = await launchQuickRate();
        store.dispatch(
            editRatings([{ target: getTrackByTitle(store, 'Canopy'), values: { stars: 2 } }], 'sync'),
        );

        await rateOnWatch('Lichen', 4);

        expect(player.state.currentItem?.title).toBe('Canopy');
    });

    test('are reverted by Undo', async () => {
        const { store, rateOnWatch } = await launchQuickRate();
        await rateOnWatch('Canopy', 4);

        store.dispatch(undoQuickRateStep());

        expect(getStarsByTitle(store, 'Canopy')).toBe(0);
    });
});

test('Next on the lock screen does not return from the last excerpt to the first', async () => {
    const { player, sendCommand } = await launchQuickRate();
    await sendCommand('next');

    await sendCommand('next');

    expect(player.state.currentItem?.title).toBe('Lichen');
});

test('Previous on the lock screen does not return to a finished excerpt', async () => {
    const { player, sendCommand } = await launchQuickRate();
    await sendCommand('next');

    await sendCommand('previous');
    await sendCommand('previous');

    expect(player.state.currentItem?.title).toBe('Lichen');
});

test('the end of an excerpt leaves an "end of track" sleep timer running', async () => {
    const { store } = await launchQuickRate();
    store.dispatch(setSleepTimer('endOfTrack'));

    await advanceMinutes(3);

    expect(selectSleepTimerSetting(store.getState())).toBe('endOfTrack');
});

test('Undo leaves the music of a schedule that has replaced the excerpts', async () => {
    const { store, player, rateOnWatch } = await launchQuickRate();
    await rateOnWatch('Canopy', 4);
    store.dispatch(playTracks([getTrackByTitle(store, 'Lichen')], { sourceName: 'Sunrise' }));

    store.dispatch(undoQuickRateStep());
    await jest.advanceTimersByTimeAsync(SETTLE_MS);

    expect(player.state).toMatchObject({ isPlaying: true, currentItem: { title: 'Lichen' } });
    expect(selectNotice(store.getState())).toBeNull();
});

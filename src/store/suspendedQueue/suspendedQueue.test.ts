import { SETTLE_MS } from '@dev/testing/createTestDevice';
import { getTrackByTitle, launchWithSongs, playAllTracks } from '@dev/testing/tracks';
import { startQuickRate } from '../quickRate/thunks';
import { settingsChanged } from '../settings/slice';

test('after a kill during Quick Rate, autoplay resumes the earlier queue', async () => {
    const { device, store, services } = await launchWithSongs(['Canopy', 'Lichen']);
    store.dispatch(settingsChanged({ autoplay: 'resume' }));
    playAllTracks(store);
    store.dispatch(startQuickRate([getTrackByTitle(store, 'Lichen')]));
    await jest.advanceTimersByTimeAsync(SETTLE_MS);
    services.musicLibrary.modes.scans = 'slow';

    await device.launchApp();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(services.player.state).toMatchObject({ isPlaying: true, currentItem: { title: 'Canopy' } });
});

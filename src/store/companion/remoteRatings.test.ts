import type { FakePlayer } from '@dev/fakes/createFakePlayer';
import { SETTLE_MS } from '@dev/testing/createTestDevice';
import { getTrackByTitle, launchWithSongs, playAllTracks } from '@dev/testing/tracks';
import type { AppStore } from '../createStore';
import { selectShownRating } from '../ratings/selectors';
import { toggleLove } from '../ratings/tapThunks';
import { settingsChanged } from '../settings/slice';

let player: FakePlayer;
let store: AppStore;

beforeEach(async () => {
    const app = await launchWithSongs(['Song']);
    player = app.services.player;
    store = app.store;
    playAllTracks(store);
    await jest.advanceTimersByTimeAsync(SETTLE_MS);
});

function getRating() {
    return selectShownRating(store.getState(), getTrackByTitle(store, 'Song').ratingKey);
}

test('a remote rating sets the stars of the current track', () => {
    player.emit({ type: 'remoteStars', stars: 3 });

    expect(getRating()?.stars).toBe(3);
});

test('the like control toggles the heart', () => {
    player.emit({ type: 'remoteLove', love: 'love' });
    expect(getRating()?.love).toBe('love');

    player.emit({ type: 'remoteLove', love: 'love' });
    expect(getRating()?.love).toBe('none');
});

test('the like control shows a heart that was set in the app', () => {
    store.dispatch(toggleLove(getTrackByTitle(store, 'Song'), 'love'));

    expect(player.feedbackControls.love).toBe('love');
});

test('the dislike control is offered only with sync on', () => {
    expect(player.feedbackControls.canDislike).toBe(false);

    store.dispatch(settingsChanged({ syncEnabled: true }));

    expect(player.feedbackControls.canDislike).toBe(true);
});

test.each([
    { syncEnabled: true, expectedLove: 'dislike' },
    { syncEnabled: false, expectedLove: undefined },
])('a remote dislike with syncEnabled $syncEnabled stores $expectedLove', ({ syncEnabled, expectedLove }) => {
    store.dispatch(settingsChanged({ syncEnabled }));

    player.emit({ type: 'remoteLove', love: 'dislike' });

    expect(getRating()?.love).toBe(expectedLove);
});

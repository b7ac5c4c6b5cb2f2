import { AppState, DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import type { Player, PlayerEvent, PlayerItem } from './Player';

const ITEM: PlayerItem = {
    trackId: 'file:1',
    queueIndex: 0,
    url: 'file:///audio/1.mp3',
    catalogId: null,
    title: 'Song',
    artist: null,
    album: null,
    artworkUrl: null,
    durationMs: 180_000,
};

/** track-player's native module. */
const nativePlayer = {
    CAPABILITY_LIKE: 'like',
    CAPABILITY_DISLIKE: 'dislike',
    CAPABILITY_SET_RATING: 'setRating',
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    setupPlayer: jest.fn(),
    updateOptions: jest.fn(),
    getQueue: async () => [{ url: 'file:///audio/0.mp3' }],
    getActiveTrackIndex: async () => 0,
    add: jest.fn(),
    skip: jest.fn(),
    play: jest.fn(),
    pause: jest.fn(),
    removeUpcomingTracks: jest.fn(),
};

let player: Player;
let events: PlayerEvent[];

async function createPlayer(): Promise<Player> {
    return (await import('./createDevicePlayer')).createDevicePlayer();
}

beforeEach(async () => {
    jest.clearAllMocks();
    DeviceEventEmitter.removeAllListeners();
    NativeModules.TrackPlayerModule = nativePlayer;
    player = await createPlayer();
    events = [];
    player.subscribe((event) => events.push(event));
    await player.startItem(ITEM, 0);
});

function getOptions() {
    return nativePlayer.updateOptions.mock.lastCall[0];
}

/** The mock defines no other capability constants. */
function listRatingCapabilities(): string[] {
    return getOptions().capabilities.filter(Boolean);
}

test('a track plays after a setup that failed halfway', async () => {
    const newPlayer = await createPlayer();
    nativePlayer.updateOptions.mockRejectedValueOnce(new Error('The service is not bound'));
    await expect(newPlayer.startItem(ITEM, 0)).rejects.toThrow('not bound');
    nativePlayer.setupPlayer.mockRejectedValueOnce({ code: 'player_already_initialized' });
    nativePlayer.play.mockClear();

    await newPlayer.startItem(ITEM, 0);

    expect(nativePlayer.play).toHaveBeenCalledTimes(1);
});

test('the position 0 of a loading track is not reported', () => {
    DeviceEventEmitter.emit('playback-progress-updated', { position: 0 });
    DeviceEventEmitter.emit('playback-progress-updated', { position: 90 });

    expect(events).toEqual([{ type: 'progress', positionMs: 90_000 }]);
});

test('an error of the started track is reported', () => {
    DeviceEventEmitter.emit('playback-error', { message: 'Source error' });

    expect(events).toEqual([{ type: 'failed', message: 'Source error' }]);
});

test('the end of an interruption resumes a track that was playing', () => {
    DeviceEventEmitter.emit('playback-play-when-ready-changed', { playWhenReady: true });

    expect(events).toEqual([{ type: 'playingChanged', isPlaying: true }]);
});

test('the end of an interruption leaves a paused track paused', async () => {
    await player.pause();

    DeviceEventEmitter.emit('playback-play-when-ready-changed', { playWhenReady: true });

    expect(nativePlayer.pause).toHaveBeenCalledTimes(2);
    expect(events).toEqual([]);
});

if (Platform.OS === 'ios') {
    test.each([
        { canDislike: false, expected: ['like'] },
        { canDislike: true, expected: ['like', 'dislike'] },
    ])('canDislike $canDislike offers the controls $expected', async ({ canDislike, expected }) => {
        await player.setFeedbackControls({ love: 'none', canDislike });

        expect(listRatingCapabilities()).toEqual(expected);
    });

    test('the like control is active for a loved track', async () => {
        await player.setFeedbackControls({ love: 'love', canDislike: true });

        expect(getOptions()).toMatchObject({
            likeOptions: { isActive: true },
            dislikeOptions: { isActive: false },
        });
    });

    test.each([
        ['remote-like', 'love'],
        ['remote-dislike', 'dislike'],
    ])('%s is forwarded as %s', (eventName, love) => {
        DeviceEventEmitter.emit(eventName);

        expect(events).toEqual([{ type: 'remoteLove', love }]);
    });
} else {
    test('the session offers a rating, but neither like nor dislike', async () => {
        await player.setFeedbackControls({ love: 'love', canDislike: true });

        expect(listRatingCapabilities()).toEqual(['setRating']);
    });

    test.each([
        [{ rating: 4 }, 4],
        [{ rating: 2.5 }, 3],
        [{}, 0],
    ])('the remote rating %j is %i stars', (payload, stars) => {
        DeviceEventEmitter.emit('remote-set-rating', payload);

        expect(events).toEqual([{ type: 'remoteStars', stars }]);
    });

    test('a first track that is ready in the background starts on return to the app', async () => {
        const setupStates: string[] = [];
        nativePlayer.setupPlayer.mockImplementationOnce(() => setupStates.push(AppState.currentState));
        AppState.currentState = 'background';
        const start = (await createPlayer()).startItem(ITEM, 0);
        await new Promise(setImmediate);

        AppState.currentState = 'active';
        jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');
        await start;

        expect(setupStates).toEqual(['active']);
    });

    test('a repeated error of the replaced track is not reported', async () => {
        nativePlayer.add.mockImplementationOnce(() =>
            DeviceEventEmitter.emit('playback-error', { message: 'Source error' }),
        );

        await player.startItem(ITEM, 0);

        expect(events).toEqual([]);
    });
}

import { Platform } from 'react-native';
import TrackPlayer from 'react-native-track-player';
import { createEmitter } from '@/domain/async/createEmitter';
import { createTaskQueue } from '@/domain/async/createTaskQueue';
import { forwardPlaybackEvents, type CommandState, type NativeTrack } from './forwardPlaybackEvents';
import { forwardRemoteControls } from './forwardRemoteControls';
import type { Player, PlayerEvent, PlayerItem } from './Player';
import { setUpTrackPlayer, updateFeedbackControls } from './setUpTrackPlayer';

async function removeInactiveTracks(): Promise<void> {
    await TrackPlayer.removeUpcomingTracks();
    const activeIndex = (await TrackPlayer.getActiveTrackIndex()) ?? 0;
    if (activeIndex > 0) {
        await TrackPlayer.remove(Array.from({ length: activeIndex }, (_, index) => index));
    }
}

/** Plays items that have a URL through react-native-track-player. */
export function createDevicePlayer(): Player {
    const { emit, subscribe } = createEmitter<PlayerEvent>();
    const enqueueTask = createTaskQueue();
    const state: CommandState = { activeSequenceNumber: 0, isPaused: false, ignoresErrors: false };
    let isSetUp = false;
    let lastSequenceNumber = 0;

    function createNativeTrack(item: PlayerItem): NativeTrack {
        if (item.url === null) {
            throw new Error(`item.url is null for trackId ${item.trackId}`);
        }
        return {
            url: item.url,
            title: item.title,
            artist: item.artist ?? undefined,
            album: item.album ?? undefined,
            artwork: item.artworkUrl ?? undefined,
            duration: item.durationMs / 1000,
            trackId: item.trackId,
            queueIndex: item.queueIndex,
            sequenceNumber: ++lastSequenceNumber,
        };
    }

    /** The native queue is never empty in between: that would end the audio session in the background. */
    async function appendAndSkip(track: NativeTrack, positionMs: number): Promise<void> {
        const trackCount = (await TrackPlayer.getQueue()).length;
        // Android's `add` retries a failed current track, whose second error would be blamed on `track`.
        state.ignoresErrors = Platform.OS === 'android' && trackCount > 0;
        try {
            await TrackPlayer.add([track]);
            await TrackPlayer.skip(trackCount, positionMs / 1000);
        } finally {
            state.ignoresErrors = false;
        }
    }

    function setPlaying(isPlaying: boolean): Promise<void> {
        state.isPaused = !isPlaying;
        return isPlaying ? TrackPlayer.play() : TrackPlayer.pause();
    }

    async function startItem(item: PlayerItem, positionMs: number): Promise<void> {
        // Android refuses setup in the background, so it waits for the first playback.
        if (!isSetUp) {
            await setUpTrackPlayer();
            isSetUp = true;
        }
        const track = createNativeTrack(item);
        state.activeSequenceNumber = track.sequenceNumber;
        await appendAndSkip(track, positionMs);
        await setPlaying(true);
        await removeInactiveTracks();
    }

    async function setUpcomingItems(items: PlayerItem[]): Promise<void> {
        await removeInactiveTracks();
        if (items.length > 0) {
            await TrackPlayer.add(items.map(createNativeTrack));
        }
    }

    /** Before the first `startItem` there is nothing to control, and track-player would reject. */
    function runCommand(command: () => Promise<void>): Promise<void> {
        return enqueueTask(async () => (isSetUp ? command() : undefined));
    }

    forwardPlaybackEvents(state, emit);
    forwardRemoteControls(emit);

    return {
        startItem: (item, positionMs) => enqueueTask(() => startItem(item, positionMs)),
        setUpcomingItems: (items) => runCommand(() => setUpcomingItems(items)),
        play: () => runCommand(() => setPlaying(true)),
        pause: () => runCommand(() => setPlaying(false)),
        seekTo: (positionMs) => runCommand(() => TrackPlayer.seekTo(positionMs / 1000)),
        reset: () => runCommand(() => TrackPlayer.reset()),
        setFeedbackControls: (controls) => runCommand(() => updateFeedbackControls(controls)),
        subscribe,
    };
}

import { Platform } from 'react-native';
import TrackPlayer, { Event, type Track } from 'react-native-track-player';
import { createEmitter } from '@/domain/async/createEmitter';
import { createTaskQueue } from '@/domain/async/createTaskQueue';
import { forwardRemoteControls } from './forwardRemoteControls';
import type { Player, PlayerEvent, PlayerItem, QueueEntry } from './Player';
import { setUpTrackPlayer, updateFeedbackControls } from './setUpTrackPlayer';

/** track-player returns a track's custom fields in its events. */
interface NativeTrack extends Track, QueueEntry {
    /** Grows with each added track, which tells an automatic advance from the echo of a command. */
    sequenceNumber: number;
}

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
    let isSetUp = false;
    let lastSequenceNumber = 0;
    let activeSequenceNumber = 0;
    let isPausedByCommand = false;
    let ignoresErrors = false;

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
        ignoresErrors = Platform.OS === 'android' && trackCount > 0;
        try {
            await TrackPlayer.add([track]);
            await TrackPlayer.skip(trackCount, positionMs / 1000);
        } finally {
            ignoresErrors = false;
        }
    }

    function setPlaying(isPlaying: boolean): Promise<void> {
        isPausedByCommand = !isPlaying;
        return isPlaying ? TrackPlayer.play() : TrackPlayer.pause();
    }

    async function startItem(item: PlayerItem, positionMs: number): Promise<void> {
        // Android refuses setup in the background, so it waits for the first playback.
        if (!isSetUp) {
            await setUpTrackPlayer();
            isSetUp = true;
        }
        const track = createNativeTrack(item);
        activeSequenceNumber = track.sequenceNumber;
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

    TrackPlayer.addEventListener(Event.PlaybackActiveTrackChanged, (event) => {
        const track = event.track as NativeTrack | undefined;
        if (track && track.sequenceNumber > activeSequenceNumber) {
            activeSequenceNumber = track.sequenceNumber;
            emit({ type: 'advanced', entry: { trackId: track.trackId, queueIndex: track.queueIndex } });
        }
    });
    TrackPlayer.addEventListener(Event.PlaybackQueueEnded, () => emit({ type: 'ended' }));
    TrackPlayer.addEventListener(Event.PlaybackError, ({ message }) => {
        if (!ignoresErrors) {
            emit({ type: 'failed', message });
        }
    });
    TrackPlayer.addEventListener(Event.PlaybackProgressUpdated, ({ position }) => {
        // iOS reports 0 while a track loads, before the seek that it has deferred.
        if (position > 0) {
            emit({ type: 'progress', positionMs: Math.round(position * 1000) });
        }
    });
    TrackPlayer.addEventListener(Event.PlaybackPlayWhenReadyChanged, ({ playWhenReady }) => {
        // iOS resumes at the end of an interruption, even if the user had paused before it.
        if (playWhenReady && isPausedByCommand) {
            TrackPlayer.pause();
        } else {
            emit({ type: 'playingChanged', isPlaying: playWhenReady });
        }
    });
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

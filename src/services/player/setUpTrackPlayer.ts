import TrackPlayer, { AppKilledPlaybackBehavior, Capability, IOSCategory } from 'react-native-track-player';

const PROGRESS_INTERVAL_SECONDS = 0.25;

export async function setUpTrackPlayer(): Promise<void> {
    const transportCapabilities = [
        Capability.Play,
        Capability.Pause,
        Capability.SkipToPrevious,
        Capability.SkipToNext,
    ];
    await TrackPlayer.setupPlayer({ autoHandleInterruptions: true, iosCategory: IOSCategory.Playback });
    await TrackPlayer.updateOptions({
        capabilities: [...transportCapabilities, Capability.SeekTo],
        compactCapabilities: transportCapabilities,
        progressUpdateEventInterval: PROGRESS_INTERVAL_SECONDS,
        android: { appKilledPlaybackBehavior: AppKilledPlaybackBehavior.PausePlayback },
    });
}

/**
 * Registers track-player's background task. The task never ends, because Android runs JavaScript timers
 * in the background only while a task is active, and sync, schedules and the sleep timer need them.
 */
export function registerPlaybackTask(): void {
    TrackPlayer.registerPlaybackService(() => () => new Promise<void>(() => undefined));
}

import { AppState, Platform } from 'react-native';
import TrackPlayer, {
    AppKilledPlaybackBehavior,
    Capability,
    IOSCategory,
    RatingType,
    type UpdateOptions,
} from 'react-native-track-player';
import { t } from '@/i18n';
import type { FeedbackControls } from './Player';

const PROGRESS_INTERVAL_SECONDS = 0.25;
const SETUP_OPTIONS = { autoHandleInterruptions: true, iosCategory: IOSCategory.Playback };

/** Each platform defines only its own constants, and Android fails on an undefined one. */
function listRatingCapabilities(canDislike: boolean): Capability[] {
    if (Platform.OS === 'android') {
        return [Capability.SetRating];
    }
    return canDislike ? [Capability.Like, Capability.Dislike] : [Capability.Like];
}

/** `updateOptions` resets every option that it is not given, so each call passes all of them. */
function createOptions({ love, canDislike }: FeedbackControls): UpdateOptions {
    const transportCapabilities = [
        Capability.Play,
        Capability.Pause,
        Capability.SkipToPrevious,
        Capability.SkipToNext,
    ];
    return {
        capabilities: [...transportCapabilities, Capability.SeekTo, ...listRatingCapabilities(canDislike)],
        compactCapabilities: transportCapabilities,
        likeOptions: { isActive: love === 'love', title: t('watch.remoteControls.love') },
        dislikeOptions: { isActive: love === 'dislike', title: t('watch.remoteControls.dislike') },
        ratingType: RatingType.FiveStars,
        progressUpdateEventInterval: PROGRESS_INTERVAL_SECONDS,
        android: { appKilledPlaybackBehavior: AppKilledPlaybackBehavior.PausePlayback },
    };
}

function waitForAppStateChange(): Promise<void> {
    return new Promise((resolve) => {
        const subscription = AppState.addEventListener('change', () => {
            subscription.remove();
            resolve();
        });
    });
}

/** The native player exists already if an earlier setup failed at its options. */
function ignoreRepeatedSetup(error: { code?: string }): void {
    if (error.code !== 'player_already_initialized') {
        throw error;
    }
}

export async function setUpTrackPlayer(): Promise<void> {
    // Android refuses setup in the background, and the store would skip every track as unplayable.
    while (Platform.OS === 'android' && AppState.currentState === 'background') {
        await waitForAppStateChange();
    }
    await TrackPlayer.setupPlayer(SETUP_OPTIONS).catch(ignoreRepeatedSetup);
    await TrackPlayer.updateOptions(createOptions({ love: 'none', canDislike: false }));
}

export async function updateFeedbackControls(controls: FeedbackControls): Promise<void> {
    // Android has no such controls, and would rebuild its notification.
    if (Platform.OS === 'ios') {
        await TrackPlayer.updateOptions(createOptions(controls));
    }
}

/**
 * Registers track-player's background task. The task never ends, because Android runs JavaScript timers
 * in the background only while a task is active, and sync, schedules and the sleep timer need them.
 */
export function registerPlaybackTask(): void {
    TrackPlayer.registerPlaybackService(() => () => new Promise<void>(() => undefined));
}

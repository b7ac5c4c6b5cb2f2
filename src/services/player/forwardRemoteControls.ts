import { Platform } from 'react-native';
import TrackPlayer, { Event } from 'react-native-track-player';
import { convertToStars } from '@/domain/ratings/convertToStars';
import type { PlayerEvent, RemoteCommand } from './Player';

/** Passes the controls of the lock screen, a headset or a car to `emit`. */
export function forwardRemoteControls(emit: (event: PlayerEvent) => void): void {
    const emitCommand = (command: RemoteCommand) => emit({ type: 'remoteCommand', command });

    TrackPlayer.addEventListener(Event.RemotePlay, () => emitCommand('play'));
    TrackPlayer.addEventListener(Event.RemotePause, () => emitCommand('pause'));
    TrackPlayer.addEventListener(Event.RemoteStop, () => emitCommand('pause'));
    TrackPlayer.addEventListener(Event.RemoteNext, () => emitCommand('next'));
    TrackPlayer.addEventListener(Event.RemotePrevious, () => emitCommand('previous'));
    TrackPlayer.addEventListener(Event.RemoteSeek, ({ position }) =>
        emit({ type: 'remoteSeek', positionMs: Math.round(position * 1000) }),
    );
    TrackPlayer.addEventListener(Event.RemoteLike, () => emit({ type: 'remoteLove', love: 'love' }));
    TrackPlayer.addEventListener(Event.RemoteDislike, () => emit({ type: 'remoteLove', love: 'dislike' }));
    // The iOS module does not declare this event, and reports a listener for it as an error.
    if (Platform.OS === 'android') {
        // A cleared rating arrives without a value, which converts to 0.
        TrackPlayer.addEventListener(Event.RemoteSetRating, ({ rating }) =>
            emit({ type: 'remoteStars', stars: convertToStars(rating) }),
        );
    }
}

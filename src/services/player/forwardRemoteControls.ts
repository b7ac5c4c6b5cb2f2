import TrackPlayer, { Event } from 'react-native-track-player';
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
}

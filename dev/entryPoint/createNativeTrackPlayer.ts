import { DeviceEventEmitter } from 'react-native';
import type { Track } from 'react-native-track-player';

export interface NativePlayerState {
    queue: Track[];
    activeTrack: Track | undefined;
    playWhenReady: boolean;
}

/** A fake of track-player's native module. Like the real one, it rejects every command before its setup. */
export function createNativeTrackPlayer(state: NativePlayerState) {
    let isSetUp = false;
    const getActiveIndex = () => state.queue.findIndex((track) => track === state.activeTrack);

    function createCommand<Arguments extends unknown[], Result>(command: (...args: Arguments) => Result) {
        return async (...args: Arguments) => {
            if (!isSetUp) {
                throw new Error('A player command was called before setupPlayer');
            }
            return command(...args);
        };
    }

    function setPlayWhenReady(playWhenReady: boolean): void {
        state.playWhenReady = playWhenReady;
        DeviceEventEmitter.emit('playback-play-when-ready-changed', { playWhenReady });
    }

    return {
        async setupPlayer() {
            isSetUp = true;
        },
        updateOptions: createCommand(() => undefined),
        getQueue: createCommand(() => [...state.queue]),
        getActiveTrackIndex: createCommand(getActiveIndex),
        add: createCommand((tracks: Track[]) => state.queue.push(...tracks)),
        remove: createCommand((indexes: number[]) => {
            state.queue = state.queue.filter((_track, index) => !indexes.includes(index));
        }),
        removeUpcomingTracks: createCommand(() => state.queue.splice(getActiveIndex() + 1)),
        skip: createCommand((index: number) => {
            state.activeTrack = state.queue[index];
            DeviceEventEmitter.emit('playback-active-track-changed', { index, track: state.activeTrack });
        }),
        play: createCommand(() => setPlayWhenReady(true)),
        pause: createCommand(() => setPlayWhenReady(false)),
    };
}

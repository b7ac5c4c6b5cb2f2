import { getEntry } from '@/domain/collections/shardedMap';
import { addPlayStats, getPlayThresholdMs, NEVER_PLAYED } from '@/domain/tracks/playStats';
import { playCounted, progressReported } from '../playback/slice';
import { selectCurrentTrack } from '../queue/selectors';
import type { StartListening } from '../types';
import { playStatsStored } from './slice';

export function addPlayStatsListeners(startListening: StartListening): void {
    startListening({
        actionCreator: progressReported,
        effect: ({ payload: positionMs }, { dispatch, getState, getOriginalState }) => {
            const state = getState();
            const track = selectCurrentTrack(state);
            if (!track || state.playback.isPlayCounted || state.queue.playsExcerpts) {
                return;
            }
            // Playback itself must cross the threshold: a seek past it is not a play.
            const thresholdMs = getPlayThresholdMs(track.durationMs);
            if (getOriginalState().playback.positionMs < thresholdMs && positionMs >= thresholdMs) {
                const stats = getEntry(state.playStats, track.id) ?? NEVER_PLAYED;
                dispatch(playCounted());
                dispatch(
                    playStatsStored([
                        [track.id, addPlayStats(stats, { playCount: 1, lastPlayedAt: Date.now() })],
                    ]),
                );
            }
        },
    });
}

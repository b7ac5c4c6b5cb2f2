import {
    createCompanionTrack,
    createSnapshot,
    type CompanionTrack,
    type Snapshot,
} from '@/domain/companion/snapshot';
import type { Track } from '@/domain/tracks/track';
import { selectIsPlaying } from '../playback/slice';
import { selectCurrentTrack } from '../queue/selectors';
import { selectShownRating } from '../ratings/selectors';
import type { RootState } from '../types';

export function selectCompanionTrack(state: RootState, track: Track): CompanionTrack {
    return createCompanionTrack(track, selectShownRating(state, track.ratingKey));
}

export function selectSnapshot(state: RootState): Snapshot {
    const track = selectCurrentTrack(state);
    return createSnapshot(track ? selectCompanionTrack(state, track) : null, selectIsPlaying(state));
}

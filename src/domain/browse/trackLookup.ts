import type { RatingValues } from '../ratings/rating';
import type { PlayStats } from '../tracks/playStats';
import type { Track } from '../tracks/track';

/** Reads the values that are stored apart from a track. */
export interface TrackLookup {
    getRating(track: Track): RatingValues;
    getPlayStats(track: Track): PlayStats;
}

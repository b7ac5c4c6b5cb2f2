import type { PortableRating } from '@/domain/ratings/portableRating';
import type { Track } from '@/domain/tracks/track';
import type { Random } from '../demo/createRandom';
import type { RatingModel } from './RatingModel';
import type { AppProcess, SimulatedPhone } from './SimulatedPhone';

/** The state of one random sequence of user actions. */
export interface Sequence {
    random: Random;
    phone: SimulatedPhone;
    model: RatingModel;
    /** Every track that the app has had, by title. The widget and other devices can rate any of them. */
    knownTracks: Map<string, Track>;
}

/** A sequence, while one app process runs. */
export interface Launch extends Sequence, AppProcess {
    /** The files that are being deleted, and whether each is the last track with its rating. */
    runningDeletions: Map<Track, { removesRating: boolean }>;
    /** The ratings that the user has set or restored. They are required once the app is idle without an error. */
    userRatings: PortableRating[];
}

// SKELETON(history): not implemented yet.
import type { Track } from '@/domain/tracks/track';

/** Rates `tracks` as one undoable step. */
export function BatchRatingSheet(_props: { tracks: readonly Track[]; onRated?: () => void }) {
    return null;
}

// SKELETON(history): not implemented yet.
import type { Track } from '@/domain/tracks/track';

/** Returns a function that opens Quick Rate on the unrated ones among `tracks`. */
export function useStartQuickRate(): (tracks: readonly Track[]) => void {
    return () => undefined;
}

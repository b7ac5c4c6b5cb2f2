// SKELETON(companions): not implemented yet.
import type { Track } from '@/domain/tracks/track';

export interface WatchAction {
    /** For the row's caption, such as "On watch". */
    status: string | null;
    title: string;
    /** For the swipe button. */
    shortTitle: string;
    onPress: () => void;
}

/** Returns `null` on a platform without a watch app. */
export function useWatchAction(_track: Track): WatchAction | null {
    return null;
}

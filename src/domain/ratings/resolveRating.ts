import { hasNewerField, mergeRatings } from './mergeRatings';
import type { Rating, SyncState } from './rating';

function setSyncState(rating: Rating, syncState: SyncState): Rating {
    return rating.syncState === syncState ? rating : { ...rating, syncState };
}

/** Returns the record to store after a change on this device, or `stored` itself if the change loses. */
export function resolveLocalRating(
    stored: Rating | undefined,
    incoming: Rating,
    isSyncEnabled: boolean,
): Rating {
    const merged = stored ? mergeRatings(stored, incoming) : incoming;
    return merged === stored ? stored : setSyncState(merged, isSyncEnabled ? 'pending' : 'local');
}

/** Returns the record to store after `remote` arrives from the cloud, or `stored` itself if it loses. */
export function resolveRemoteRating(stored: Rating | undefined, remote: Rating): Rating {
    if (!stored) {
        return setSyncState(remote, 'synced');
    }
    const merged = mergeRatings(stored, remote);
    if (merged === stored || hasNewerField(stored, remote)) {
        // A local field survives, so the record still needs whatever push it needed before.
        return merged;
    }
    return setSyncState(merged, stored.syncState === 'pending' ? 'conflict' : 'synced');
}

import type { PlaylistReference } from '@/domain/playlists/playlistReference';
import type { FittedLink } from '@/domain/sharing/fitShareLink';
import type { RankedTrack } from '@/domain/sharing/rankTracks';
import type { Share } from '@/domain/sharing/share';

export const MAX_LABEL_LENGTH = 60;

/** One track, a playlist, or with neither field all 4–5 star tracks. */
export interface ShareScope {
    trackId?: string;
    playlist?: PlaylistReference;
}

/** A share that is ready to send. The screen shows this same object. */
export interface ShareDraft extends Share, FittedLink {
    /** The local track of each item, for its artwork. */
    rankedTracks: RankedTrack[];
}

/** A share whose link leaves items out goes whole in an attached file. */
export function needsShareFile({ items, linkItemCount }: ShareDraft): boolean {
    return linkItemCount < items.length;
}

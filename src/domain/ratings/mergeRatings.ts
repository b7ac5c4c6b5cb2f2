import { compareText } from '../text/foldText';
import type { FieldVersion, Rating } from './rating';

function compareVersions(left: FieldVersion, right: FieldVersion): number {
    return left.updatedAt - right.updatedAt || compareText(left.deviceId, right.deviceId);
}

function hasNewerStars(rating: Rating, other: Rating): boolean {
    return (compareVersions(rating.starsVersion, other.starsVersion) || rating.stars - other.stars) > 0;
}

function hasNewerLove(rating: Rating, other: Rating): boolean {
    return (
        (compareVersions(rating.loveVersion, other.loveVersion) || compareText(rating.love, other.love)) > 0
    );
}

/** Tells whether merging `rating` into `other` would change it. */
export function hasNewerField(rating: Rating, other: Rating): boolean {
    return hasNewerStars(rating, other) || hasNewerLove(rating, other);
}

/**
 * The conflict rule. Stars and love are decided separately: the later `updatedAt` wins, then the greater
 * `deviceId`, then the greater value. The result keeps the key and `syncState` of `local`, and is `local`
 * itself if nothing of `remote` wins.
 */
export function mergeRatings(local: Rating, remote: Rating): Rating {
    const starsWinner = hasNewerStars(remote, local) ? remote : local;
    const loveWinner = hasNewerLove(remote, local) ? remote : local;
    if (starsWinner === local && loveWinner === local) {
        return local;
    }

    const { stars, starsVersion } = starsWinner;
    const { love, loveVersion } = loveWinner;
    const isLoveLater = compareVersions(loveVersion, starsVersion) > 0;
    const { updatedAt, deviceId } = isLoveLater ? loveVersion : starsVersion;
    const { title, artist, album, durationMs, catalogId } = isLoveLater ? loveWinner : starsWinner;
    return {
        trackId: local.trackId,
        title,
        artist,
        album,
        durationMs,
        catalogId,
        stars,
        love,
        starsVersion,
        loveVersion,
        updatedAt,
        deviceId,
        syncState: local.syncState,
    };
}

import { processInChunks } from '../async/processInChunks';
import type { Album } from '../browse/albums';
import type { Artist } from '../browse/artists';
import type { BrowseIndex } from '../browse/browseIndex';
import { getAverageStars, summarizeRatings, type RatingSummary } from '../browse/ratingSummary';
import type { TrackGroup } from '../browse/trackGroup';
import type { TrackLookup } from '../browse/trackLookup';
import { groupInChunks } from '../collections/groupInChunks';
import { sortDescending } from '../collections/sorting';
import type { Track } from '../tracks/track';

/** One 5-star track does not make a best-rated artist or album. */
export const MIN_RATED_TRACK_COUNT = 3;
const RANKING_LENGTH = 5;
const GROUPS_PER_CHUNK = 100;

export interface RankedGroup<Group extends TrackGroup> {
    group: Group;
    summary: RatingSummary;
}

export interface Insights {
    trackCount: number;
    /** The key 0 has the unrated tracks. */
    tracksByStars: ReadonlyMap<number, Track[]>;
    bestArtists: RankedGroup<Artist>[];
    bestAlbums: RankedGroup<Album>[];
}

/** Ranks the named `groups` by average stars, then by the number of rated tracks. */
async function rankGroups<Group extends TrackGroup>(
    groups: readonly Group[],
    lookup: TrackLookup,
): Promise<RankedGroup<Group>[]> {
    const candidates: RankedGroup<Group>[] = [];

    function addCandidate(group: Group): void {
        const summary = summarizeRatings(group.tracks, lookup);
        if (group.foldedTitle !== '' && summary.ratedCount >= MIN_RATED_TRACK_COUNT) {
            candidates.push({ group, summary });
        }
    }

    await processInChunks(groups, (chunk) => chunk.forEach(addCandidate), GROUPS_PER_CHUNK);
    const byRatedCount = sortDescending(candidates, ({ summary }) => summary.ratedCount);
    return sortDescending(byRatedCount, ({ summary }) => getAverageStars(summary) ?? 0).slice(
        0,
        RANKING_LENGTH,
    );
}

export async function computeInsights(
    { songs, artists, albums }: BrowseIndex,
    lookup: TrackLookup,
): Promise<Insights> {
    return {
        trackCount: songs.items.length,
        tracksByStars: await groupInChunks(songs.items, (track) => lookup.getRating(track).stars),
        bestArtists: await rankGroups(artists.items, lookup),
        bestAlbums: await rankGroups(albums.items, lookup),
    };
}

import { groupInChunks } from '../collections/groupInChunks';
import { foldText } from '../text/foldText';
import type { Track, TrackIdentity } from './track';

/** Decoders disagree about the duration of the same recording by up to this much. */
const DURATION_TOLERANCE_MS = 2000;

export type TrackQuery = Pick<TrackIdentity, 'title' | 'artist'> & Partial<TrackIdentity>;

/** Returns the local track that `query` describes, or `null` if there is none or it is ambiguous. */
export type MatchTrack<Matched extends Track = Track> = (query: TrackQuery) => Matched | null;

interface TrackFinder<Matched extends Track> {
    findByCatalogId(catalogId: string): Matched[];
    findByTitle(foldedTitle: string): Matched[];
}

function getFoldedOriginalTitle(track: Track): string {
    return track.originalTitle === null ? track.foldedTitle : foldText(track.originalTitle);
}

function hasCompatibleDuration(track: Track, durationMs: number | null | undefined): boolean {
    return (
        !durationMs || !track.durationMs || Math.abs(track.durationMs - durationMs) <= DURATION_TOLERANCE_MS
    );
}

/** Copies of a track share a rating key, so they count as one candidate. */
function pickUniqueTrack<Matched extends Track>(candidates: Matched[]): Matched | null {
    const first = candidates[0];
    return first && candidates.every((track) => track.ratingKey === first.ratingKey) ? first : null;
}

function pickTrackByAlbum<Matched extends Track>(
    candidates: Matched[],
    album: string | null | undefined,
): Matched | null {
    if (!album) {
        return null;
    }
    const foldedAlbum = foldText(album);
    return pickUniqueTrack(candidates.filter((track) => track.foldedAlbum === foldedAlbum));
}

function findCandidates<Matched extends Track>(
    finder: TrackFinder<Matched>,
    { catalogId, title, artist, durationMs }: TrackQuery,
): Matched[] {
    const catalogTracks = catalogId ? finder.findByCatalogId(catalogId) : [];
    if (catalogTracks.length > 0) {
        return catalogTracks;
    }
    const foldedArtist = foldText(artist ?? '');
    if (foldedArtist === '') {
        return [];
    }
    return finder
        .findByTitle(foldText(title))
        .filter((track) => track.foldedArtist === foldedArtist && hasCompatibleDuration(track, durationMs));
}

/**
 * The one matching rule of sync, imports, shares and the desktop command: by catalog id, else by folded
 * title and non-empty artist with a compatible duration. The album breaks a tie.
 */
function matchQuery<Matched extends Track>(finder: TrackFinder<Matched>, query: TrackQuery): Matched | null {
    const candidates = findCandidates(finder, query);
    return pickUniqueTrack(candidates) ?? pickTrackByAlbum(candidates, query.album);
}

/** Indexes `tracks` in chunks, for matching many queries. */
export async function createTrackMatcher<Matched extends Track>(
    tracks: readonly Matched[],
): Promise<MatchTrack<Matched>> {
    const tracksByCatalogId = await groupInChunks(tracks, (track) => track.catalogId);
    const tracksByTitle = await groupInChunks(tracks, getFoldedOriginalTitle);
    const finder: TrackFinder<Matched> = {
        findByCatalogId: (catalogId) => tracksByCatalogId.get(catalogId) ?? [],
        findByTitle: (foldedTitle) => tracksByTitle.get(foldedTitle) ?? [],
    };
    return (query) => matchQuery(finder, query);
}

/** Matches one query synchronously, by scanning `tracks`. */
export function findMatchingTrack(tracks: readonly Track[], query: TrackQuery): Track | null {
    const finder: TrackFinder<Track> = {
        findByCatalogId: (catalogId) => tracks.filter((track) => track.catalogId === catalogId),
        findByTitle: (foldedTitle) => tracks.filter((track) => getFoldedOriginalTitle(track) === foldedTitle),
    };
    return matchQuery(finder, query);
}

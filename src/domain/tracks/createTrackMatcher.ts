import { groupItems } from '../collections/arrays';
import { foldText } from '../text/foldText';
import type { Track, TrackIdentity } from './track';

/** Decoders disagree about the duration of the same recording by up to this much. */
const DURATION_TOLERANCE_MS = 2000;

export type TrackQuery = Pick<TrackIdentity, 'title' | 'artist'> & Partial<TrackIdentity>;

/** Returns the local track that `query` describes, or `null` if there is none or it is ambiguous. */
export type MatchTrack<Matched extends Track = Track> = (query: TrackQuery) => Matched | null;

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

/**
 * Indexes `tracks` for the one matching rule of sync, imports, shares and the desktop command: by catalog
 * id, else by folded title and non-empty artist with a compatible duration. The album breaks a tie.
 */
export function createTrackMatcher<Matched extends Track>(tracks: readonly Matched[]): MatchTrack<Matched> {
    const tracksByCatalogId = groupItems(tracks, (track) => track.catalogId);
    const tracksByTitle = groupItems(tracks, getFoldedOriginalTitle);

    function findCandidates({ catalogId, title, artist, durationMs }: TrackQuery): Matched[] {
        const catalogTracks = catalogId ? tracksByCatalogId.get(catalogId) : undefined;
        if (catalogTracks) {
            return catalogTracks;
        }
        const foldedArtist = foldText(artist ?? '');
        if (foldedArtist === '') {
            return [];
        }
        return (tracksByTitle.get(foldText(title)) ?? []).filter(
            (track) => track.foldedArtist === foldedArtist && hasCompatibleDuration(track, durationMs),
        );
    }

    return (query) => {
        const candidates = findCandidates(query);
        return pickUniqueTrack(candidates) ?? pickTrackByAlbum(candidates, query.album);
    };
}

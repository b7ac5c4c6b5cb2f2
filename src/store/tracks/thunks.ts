import { isLibraryTrackId, type Track } from '@/domain/tracks/track';
import type { AppThunk } from '../types';

/** The two sizes, in pixels, in which library artwork is requested, so that its files can be reused. */
const ARTWORK_PIXEL_SIZES = { thumbnail: 160, full: 1024 };

export type ArtworkQuality = keyof typeof ARTWORK_PIXEL_SIZES;

/** Resolves with `null` if the track has no artwork or it cannot be read. */
export function loadArtworkUrl(
    { id, artworkId }: Pick<Track, 'id' | 'artworkId'>,
    quality: ArtworkQuality,
): AppThunk<Promise<string | null>> {
    return async (_dispatch, _getState, { fileSystem, musicLibrary }) => {
        if (artworkId === null) {
            return null;
        }
        return isLibraryTrackId(id)
            ? musicLibrary.getArtworkUrl(artworkId, ARTWORK_PIXEL_SIZES[quality]).catch(() => null)
            : fileSystem.getUrl(artworkId);
    };
}

import { useEffect, useState } from 'react';
import type { Track } from '@/domain/tracks/track';
import { useAppDispatch } from '@/store/hooks';
import { loadArtworkUrl, type ArtworkQuality } from '@/store/tracks/thunks';

export type ArtworkTrack = Pick<Track, 'id' | 'artworkId' | 'album' | 'title' | 'source'>;

/** Returns `undefined` while the URL loads, and `null` if the track has no artwork. */
export function useArtworkUrl(
    { id, artworkId }: ArtworkTrack,
    quality: ArtworkQuality,
): string | null | undefined {
    const dispatch = useAppDispatch();
    const [loaded, setLoaded] = useState<{ artworkId: string; url: string | null }>();

    useEffect(() => {
        if (artworkId === null) {
            return;
        }
        let isCurrent = true;
        dispatch(loadArtworkUrl({ id, artworkId }, quality)).then((url) => {
            if (isCurrent) {
                setLoaded({ artworkId, url });
            }
        });
        return () => {
            isCurrent = false;
        };
    }, [dispatch, id, artworkId, quality]);

    if (artworkId === null) {
        return null;
    }
    // A recycled list row still holds the result for its previous track.
    return loaded?.artworkId === artworkId ? loaded.url : undefined;
}

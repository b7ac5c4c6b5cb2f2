import type { TrackIdentity } from '@/domain/tracks/track';
import { t } from '.';

/** Returns "Harbor Lights — Low Sun". */
export function formatArtistAndAlbum({ artist, album }: Pick<TrackIdentity, 'artist' | 'album'>): string {
    const artistName = artist ?? t('common.unknownArtist');
    return album === null ? artistName : `${artistName} — ${album}`;
}

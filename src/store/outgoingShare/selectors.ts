import type { Track } from '@/domain/tracks/track';
import { truncateText } from '@/domain/text/truncateText';
import { t } from '@/i18n';
import { loadPlaylistTracks, selectPlaylistName } from '../playlists/selectors';
import { selectAllTracks, selectTrack } from '../tracks/selectors';
import type { RootState } from '../types';
import { MAX_LABEL_LENGTH, type ShareScope } from './shareDraft';

/** For the 4–5 star scope it returns every track, which `prepareShare` filters in chunks. */
export async function loadScopeTracks(state: RootState, { trackId, playlist }: ShareScope): Promise<Track[]> {
    if (trackId) {
        const track = selectTrack(state, trackId);
        return track ? [track] : [];
    }
    return playlist ? ((await loadPlaylistTracks(state, playlist)) ?? []) : selectAllTracks(state);
}

export function selectScopeName(state: RootState, { trackId, playlist }: ShareScope): string | undefined {
    if (trackId) {
        return selectTrack(state, trackId)?.title;
    }
    return playlist ? selectPlaylistName(state, playlist) : t('sharing.scope.favorites');
}

export function selectDefaultLabel(state: RootState, { trackId, playlist }: ShareScope): string {
    const playlistName = playlist && selectPlaylistName(state, playlist);
    if (playlistName) {
        return truncateText(playlistName, MAX_LABEL_LENGTH);
    }
    return t(trackId ? 'sharing.send.defaultTrackLabel' : 'sharing.send.defaultLabel');
}

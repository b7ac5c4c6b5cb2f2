import { useMemo } from 'react';
import type { PlaylistSummary } from '@/domain/playlists/playlistReference';
import { filterByQuery, searchItems } from '@/domain/search/search';
import { foldText } from '@/domain/text/foldText';
import type { Track } from '@/domain/tracks/track';
import { t } from '@/i18n';
import { selectBrowseIndex } from '@/store/browseIndex/selectors';
import { useAppSelector } from '@/store/hooks';
import { selectPlaylistSummaries } from '@/store/playlists/selectors';

/** A string is a section heading. */
type SearchRow = string | PlaylistSummary | Track;

function createSection(heading: string, items: readonly SearchRow[]): SearchRow[] {
    const headingRows: SearchRow[] = items.length > 0 ? [heading] : [];
    return headingRows.concat(items);
}

/** Lists the playlists and then the tracks that match `query`. */
export function useTargetSearch(query: string): SearchRow[] {
    const playlists = useAppSelector(selectPlaylistSummaries);
    const { songs } = useAppSelector(selectBrowseIndex);

    return useMemo(() => {
        const searchablePlaylists = playlists.map((playlist) => ({
            ...playlist,
            searchText: foldText(playlist.name),
        }));
        return createSection(
            t('schedules.picker.playlists'),
            filterByQuery(searchablePlaylists, query),
        ).concat(
            createSection(
                t('schedules.picker.tracks'),
                searchItems(songs.items, query, songs.vocabulary).items,
            ),
        );
    }, [playlists, songs, query]);
}

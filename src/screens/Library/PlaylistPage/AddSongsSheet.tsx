import Music from 'lucide-react-native/icons/music';
import { useDeferredValue, useMemo, useState } from 'react';
import { SearchField } from '@/components/form/SearchField';
import { SafeAreaList } from '@/components/lists/SafeAreaList';
import { ListSheet } from '@/components/sheets/ListSheet';
import { EmptyState } from '@/components/status/EmptyState';
import { CorrectionNote, NoSearchResults } from '@/components/status/SearchFeedback';
import { searchItems } from '@/domain/search/search';
import type { Track } from '@/domain/tracks/track';
import { t } from '@/i18n';
import { joinDetails } from '@/i18n/format';
import { selectBrowseIndex, selectIndexedSongs } from '@/store/browseIndex/selectors';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectUserTrackIds } from '@/store/playlists/selectors';
import { addPlaylistTracks, removePlaylistTrack } from '@/store/playlists/thunks';
import { SelectableTrackRow } from '../components/SelectableTrackRow';

function SongPicker({ playlistId, trackIds }: { playlistId: string; trackIds: readonly string[] }) {
    const dispatch = useAppDispatch();
    const { songs } = useAppSelector(selectBrowseIndex);
    const addedIds = useMemo(() => new Set(trackIds), [trackIds]);
    const [query, setQuery] = useState('');
    const appliedQuery = useDeferredValue(query);
    const results = useMemo(
        () => searchItems(songs.items, appliedQuery, songs.vocabulary),
        [songs, appliedQuery],
    );

    function toggleTrack(track: Track) {
        if (addedIds.has(track.id)) {
            dispatch(removePlaylistTrack(playlistId, track.id));
        } else {
            dispatch(addPlaylistTracks(playlistId, [track]));
        }
    }

    return (
        <>
            <SearchField
                placeholder={t('browse.search.songs', { count: songs.items.length })}
                value={query}
                onChange={setQuery}
            />
            <CorrectionNote correctedQuery={results.correctedQuery} />
            {results.items.length > 0 ? (
                <SafeAreaList
                    key={appliedQuery}
                    data={results.items}
                    renderItem={({ item }) => (
                        <SelectableTrackRow
                            track={item}
                            isSelected={addedIds.has(item.id)}
                            onPress={() => toggleTrack(item)}
                        />
                    )}
                />
            ) : (
                <NoSearchResults query={appliedQuery} />
            )}
        </>
    );
}

/** Lists every song. A tap adds it to the playlist, or removes it again. */
export function AddSongsSheet({ playlistId, name }: { playlistId: string; name: string }) {
    const trackIds = useAppSelector((state) => selectUserTrackIds(state, playlistId));
    const hasSongs = useAppSelector(selectIndexedSongs).length > 0;
    return (
        <ListSheet
            title={t('playlists.user.addSongs')}
            caption={joinDetails(name, t('common.trackCount', { count: trackIds.length }))}
        >
            {hasSongs ? (
                <SongPicker playlistId={playlistId} trackIds={trackIds} />
            ) : (
                <EmptyState
                    icon={Music}
                    title={t('browse.empty.title')}
                    message={t('browse.empty.message')}
                />
            )}
        </ListSheet>
    );
}

import type { Backup, TrackReference } from '@/domain/backup/backup';
import type { Rating } from '@/domain/ratings/rating';
import { DEFAULT_PREFERENCES, type Preferences } from '@/domain/settings/settings';
import { selectLibraryTrack } from '../library/selectors';
import { playlistStored } from '../playlists/slice';
import { changeRatingsInChunks } from '../ratings/changeRatingsInChunks';
import { applyRatings } from '../ratings/thunks';
import { unresolvedReferencesChanged } from '../recovery/slice';
import { saveSchedule } from '../schedules/saveSchedule';
import { selectSchedule } from '../schedules/slice';
import { settingsChanged } from '../settings/slice';
import { sharedListItemsChanged } from '../sharedListItems/slice';
import { selectSharedListItems } from '../sharedLists/selectors';
import { saveSharedList } from '../sharedLists/thunks';
import { smartPlaylistStored } from '../smartPlaylists/slice';
import type { AppThunk } from '../types';
import { attachMissingLyrics, mergePlayStats } from './mergeTrackData';
import { relinkTracks, selectLocalTargetId } from './relinkTracks';

/** A preference that the user has changed from its default on this device stays. */
function restorePreferences(preferences: Preferences): AppThunk {
    return (dispatch, getState) => {
        const names = Object.keys(DEFAULT_PREFERENCES) as (keyof Preferences)[];
        const unchangedNames = names.filter(
            (name) => getState().settings[name] === DEFAULT_PREFERENCES[name],
        );
        dispatch(
            settingsChanged(Object.fromEntries(unchangedNames.map((name) => [name, preferences[name]]))),
        );
    };
}

function addUnresolvedReferences(references: TrackReference[]): AppThunk {
    return (dispatch, getState) => {
        const stored = getState().recovery.unresolvedReferences;
        const storedIds = new Set(stored.map(({ id }) => id));
        const added = references.filter(
            ({ id }) => !storedIds.has(id) && !selectLibraryTrack(getState(), id),
        );
        dispatch(unresolvedReferencesChanged(stored.concat(added)));
    };
}

function restoreLists({ playlists, smartPlaylists, sharedLists }: Backup): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        for (const { trackIds, ...playlist } of playlists) {
            dispatch(
                playlistStored({
                    playlist: getState().playlists[playlist.id] ?? playlist,
                    trackIds: (getState().playlistTracks[playlist.id] ?? []).concat(trackIds),
                }),
            );
        }
        for (const playlist of smartPlaylists.filter(({ id }) => !getState().smartPlaylists[id])) {
            dispatch(smartPlaylistStored(playlist));
        }
        for (const list of sharedLists) {
            await dispatch(saveSharedList(list));
            // An existing list was skipped, but may have lost items to a corrupt row.
            if (selectSharedListItems(getState(), list.id).length < list.items.length) {
                dispatch(sharedListItemsChanged({ sharedListId: list.id, items: list.items }));
            }
        }
    };
}

/**
 * Merges `backup` into the state: ratings under the conflict rule, and everything else where it is missing.
 * It deletes nothing and is idempotent, so an interrupted restore can be repeated.
 */
export function restoreBackup(
    backup: Backup,
    onProgress?: (fraction: number) => void,
): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        dispatch(restorePreferences(backup.preferences));
        let restoredCount = 0;
        function restoreChunk(chunk: Backup['ratings']): void {
            const ratings = chunk.map((rating): Rating => ({ ...rating, syncState: 'local' }));
            dispatch(applyRatings(ratings, 'restore'));
            restoredCount += chunk.length;
            onProgress?.(restoredCount / backup.ratings.length);
        }
        await dispatch(changeRatingsInChunks(backup.ratings, (rating) => rating.trackId, restoreChunk));
        await dispatch(restoreLists(backup));
        await dispatch(mergePlayStats(backup.playStats));
        dispatch(attachMissingLyrics(backup.lyrics));
        dispatch(addUnresolvedReferences(backup.trackReferences));
        // Schedules come last, because one whose target is missing is turned off.
        for (const schedule of backup.schedules.filter(({ id }) => !selectSchedule(getState(), id))) {
            dispatch(saveSchedule({ ...schedule, targetId: selectLocalTargetId(getState(), schedule) }));
        }
        await dispatch(relinkTracks());
    };
}

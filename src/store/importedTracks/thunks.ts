import { getEntry } from '@/domain/collections/shardedMap';
import { renameTrack, type Track } from '@/domain/tracks/track';
import { t } from '@/i18n';
import { selectIsScanIncomplete } from '../library/selectors';
import { trackLyricsDeleted } from '../lyrics/slice';
import { noticeShown } from '../notice/slice';
import { deleteRating } from '../ratings/thunks';
import { flushStorage } from '../storage/thunks';
import { selectAllTracks } from '../tracks/selectors';
import type { AppThunk, RootState } from '../types';
import { importedTrackDeleted, importedTracksStored } from './slice';

export function renameImportedTrack(trackId: string, title: string): AppThunk {
    return (dispatch, getState) => {
        const track = getEntry(getState().importedTracks, trackId);
        if (track && track.title !== title) {
            dispatch(importedTracksStored([renameTrack(track, title)]));
            dispatch(flushStorage());
        }
    };
}

/** Until a scan succeeds, the library may hold a song with any key. */
function selectMayBeShared(state: RootState, ratingKey: string): boolean {
    return (
        selectIsScanIncomplete(state) || selectAllTracks(state).some((track) => track.ratingKey === ratingKey)
    );
}

/**
 * Deletes the file of `track`, its lyrics, and its rating unless another track may share it. The file goes
 * first: after a kill, the next launch drops a track without a file, but would adopt a file without a track.
 */
export function deleteImportedTrack(track: Track): AppThunk<Promise<void>> {
    return async (dispatch, getState, { fileSystem, logger }) => {
        try {
            if (track.fileUri !== null) {
                await fileSystem.deleteFile(track.fileUri);
            }
        } catch (error) {
            logger.warn(`Deleting the file of track ${track.id} failed`, error);
            dispatch(noticeShown(t('files.delete.failed', { title: track.title })));
            return;
        }
        dispatch(importedTrackDeleted(track));
        dispatch(trackLyricsDeleted(track.id));
        if (!selectMayBeShared(getState(), track.ratingKey)) {
            dispatch(deleteRating(track.ratingKey));
        }
        await dispatch(flushStorage());
    };
}

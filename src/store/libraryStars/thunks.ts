import { processInChunks } from '@/domain/async/processInChunks';
import { groupItems } from '@/domain/collections/arrays';
import { createId } from '@/domain/ids/createId';
import { classifyLibraryStars } from '@/domain/ratings/classifyLibraryStars';
import type { RatingEdit } from '@/domain/ratings/rating';
import { LIBRARY_ID_PREFIX, type Track } from '@/domain/tracks/track';
import { t } from '@/i18n';
import { selectLibraryTrack, selectLibraryTracks } from '../library/selectors';
import { noticeShown } from '../notice/slice';
import { changeRatingsInChunks } from '../ratings/changeRatingsInChunks';
import { selectStars } from '../ratings/selectors';
import { applyInitialRatings, editRatings } from '../ratings/thunks';
import type { AppThunk } from '../types';
import { selectLastLibraryStars } from './selectors';
import { libraryStarsRecorded, type StarsEntry } from './slice';

/** A track whose rating in the library differs from the one that was last recorded. */
interface LibraryEdit extends RatingEdit {
    target: Track;
    values: { stars: number };
}

function applyLibraryEdits(edits: LibraryEdit[], batchId: string): AppThunk {
    return (dispatch, getState) => {
        const state = getState();
        const editsByKind = groupItems(edits, ({ target, values }) =>
            classifyLibraryStars({
                libraryStars: values.stars,
                lastLibraryStars: selectLastLibraryStars(state, target.ratingKey),
                stars: selectStars(state, target.ratingKey),
            }),
        );
        dispatch(applyInitialRatings(editsByKind.get('initial') ?? [], 'library', batchId));
        dispatch(editRatings(editsByKind.get('change') ?? [], 'library', batchId));
        dispatch(libraryStarsRecorded(edits.map(({ target, values }) => [target.ratingKey, values.stars])));
    };
}

/** Applies the non-zero ratings that a scan has read, if the library is the default rating source. */
export function applyLibraryStars(starsByKey: ReadonlyMap<string, number>): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const state = getState();
        if (!state.library.hasRatings || state.settings.ratingSource !== 'library') {
            return;
        }
        const edits: LibraryEdit[] = [];
        await processInChunks(selectLibraryTracks(state), (tracks) => {
            for (const target of tracks) {
                const stars = starsByKey.get(target.ratingKey) ?? 0;
                if (stars !== selectLastLibraryStars(state, target.ratingKey)) {
                    edits.push({ target, values: { stars } });
                }
            }
        });
        const batchId = createId();
        const applyChunk = (chunk: LibraryEdit[]) => dispatch(applyLibraryEdits(chunk, batchId));
        await dispatch(changeRatingsInChunks(edits, (edit) => edit.target.ratingKey, applyChunk));
    };
}

/** Writes those of `entries` that belong to library tracks, and tells the user if any was refused. */
export function writeLibraryStars(entries: StarsEntry[]): AppThunk<Promise<void>> {
    return async (dispatch, getState, { musicLibrary, logger }) => {
        let failureCount = 0;
        for (const [ratingKey, stars] of entries) {
            // After a kill, a superseded value in the library would pass for a change made there.
            const isSuperseded = stars !== selectStars(getState(), ratingKey);
            if (isSuperseded || !selectLibraryTrack(getState(), LIBRARY_ID_PREFIX + ratingKey)) {
                continue;
            }
            try {
                await musicLibrary.writeStars(ratingKey, stars);
                dispatch(libraryStarsRecorded([[ratingKey, stars]]));
            } catch (error) {
                logger.warn('Writing a rating to the music library failed', error);
                failureCount += 1;
            }
        }
        if (failureCount > 0) {
            dispatch(noticeShown(t('library.writeBack.refused', { count: failureCount })));
        }
    };
}

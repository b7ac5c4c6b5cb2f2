import { createTaskQueue } from '@/domain/async/createTaskQueue';
import { selectCurrentTrack } from '../queue/selectors';
import { loadArtworkUrl } from '../tracks/thunks';
import type { AppThunk } from '../types';
import { selectSnapshot } from './selectors';

/** Returns a thunk creator that publishes the current snapshot, unless it equals the last published one. */
export function createSnapshotPublisher(): () => AppThunk<Promise<void>> {
    const enqueueTask = createTaskQueue();
    let publishedJson: string | undefined;

    return function publishSnapshot() {
        return (dispatch, getState, { companion, logger }) =>
            enqueueTask(async () => {
                const track = selectCurrentTrack(getState());
                const snapshot = selectSnapshot(getState());
                const json = JSON.stringify(snapshot);
                if (json === publishedJson) {
                    return;
                }
                const artworkUrl = track ? await dispatch(loadArtworkUrl(track, 'full')) : null;
                await companion.publishSnapshot(snapshot, artworkUrl);
                publishedJson = json;
            }).catch((error) => logger.warn('Publishing the snapshot failed', error));
    };
}

import { buildBrowseIndex } from '@/domain/browse/browseIndex';
import { selectLibraryTracks } from '../library/selectors';
import { matchStateChange } from '../matchStateChange';
import { selectAllTracks } from '../tracks/selectors';
import type { StartListening } from '../types';
import { selectIsBrowseIndexCurrent } from './selectors';
import { browseIndexBuilt } from './slice';

/** Joins the files of an import into one build. */
const BUILD_DELAY_MS = 30;

export function addBrowseIndexListeners(startListening: StartListening): void {
    startListening({
        predicate: matchStateChange(selectLibraryTracks, (state) => state.importedTracks),
        effect: async (_action, { delay, dispatch, getState, subscribe, unsubscribe }) => {
            // One build runs at a time; the loop picks up the changes that arrive during it.
            unsubscribe();
            try {
                do {
                    await delay(BUILD_DELAY_MS);
                    dispatch(browseIndexBuilt(await buildBrowseIndex(selectAllTracks(getState()))));
                } while (!selectIsBrowseIndexCurrent(getState()));
            } finally {
                subscribe();
            }
        },
    });
}

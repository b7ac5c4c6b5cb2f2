import { addBackupListeners } from './backup/listeners';
import { addBrowseIndexListeners } from './browseIndex/listeners';
import { addCompanionListeners } from './companion/listeners';
import { addFileImportListeners } from './fileImport/listeners';
import { addIncomingShareListeners } from './incomingShare/listeners';
import { addLaunchListeners } from './launch/listeners';
import { addLibraryListeners } from './library/listeners';
import { addLifecycleListeners } from './lifecycle/listeners';
import { addLyricsListeners } from './lyrics/listeners';
import { addMidiRenderListeners } from './midiRenders/listeners';
import { addPlayStatsListeners } from './playStats/listeners';
import { addPlaybackListeners } from './playback/listeners';
import { addQueueListeners } from './queue/listeners';
import { addQuickRateListeners } from './quickRate/listeners';
import { addRatingLinkListeners } from './ratingLinks/listeners';
import { addScheduleListeners } from './schedules/listeners';
import { addSharedListListeners } from './sharedLists/listeners';
import { addSleepTimerListeners } from './sleepTimer/listeners';
import { addBankPreviewListeners } from './soundBankActivity/listeners';
import { addStorageListeners } from './storage/listeners';
import { addSuspendedQueueListeners } from './suspendedQueue/listeners';
import { addSyncListeners } from './sync/listeners';
import { addWatchListeners } from './watch/listeners';
import type { StartListening } from './types';

/** Listeners of one action run in this order, so a rating is stored before anything else reacts to it. */
export function addListeners(startListening: StartListening): void {
    addStorageListeners(startListening);
    addLifecycleListeners(startListening);
    addLaunchListeners(startListening);
    addPlaybackListeners(startListening);
    addQueueListeners(startListening);
    addPlayStatsListeners(startListening);
    addRatingLinkListeners(startListening);
    addBrowseIndexListeners(startListening);
    addFileImportListeners(startListening);
    addLibraryListeners(startListening);
    addSyncListeners(startListening);
    addMidiRenderListeners(startListening);
    addBankPreviewListeners(startListening);
    addLyricsListeners(startListening);
    // Before the schedules, which would turn off a restored schedule whose track is not yet relinked.
    addBackupListeners(startListening);
    addScheduleListeners(startListening);
    addSleepTimerListeners(startListening);
    addSharedListListeners(startListening);
    addIncomingShareListeners(startListening);
    addCompanionListeners(startListening);
    addWatchListeners(startListening);
    addQuickRateListeners(startListening);
    addSuspendedQueueListeners(startListening);
}

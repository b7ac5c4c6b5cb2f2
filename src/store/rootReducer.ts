import { combineReducers } from '@reduxjs/toolkit';
import { browseReducer } from './browse/slice';
import { browseIndexReducer } from './browseIndex/slice';
import { fileImportReducer } from './fileImport/slice';
import { historyReducer } from './history/slice';
import { importedTracksReducer } from './importedTracks/slice';
import { incomingShareReducer } from './incomingShare/slice';
import { libraryReducer } from './library/slice';
import { libraryStarsReducer } from './libraryStars/slice';
import { lifecycleReducer } from './lifecycle/slice';
import { lyricsReducer } from './lyrics/slice';
import { lyricsSearchReducer } from './lyricsSearch/slice';
import { midiRendersReducer } from './midiRenders/slice';
import { noticeReducer } from './notice/slice';
import { notificationAccessReducer } from './notificationAccess/slice';
import { playbackReducer } from './playback/slice';
import { playlistsReducer } from './playlists/slice';
import { playlistTracksReducer } from './playlistTracks/slice';
import { playStatsReducer } from './playStats/slice';
import { queueReducer } from './queue/slice';
import { quickRateReducer } from './quickRate/slice';
import { linkedLibraryTracksReducer, ratingLinksReducer } from './ratingLinks/slice';
import { ratingsReducer } from './ratings/slice';
import { ratingsImportReducer } from './ratingsImport/slice';
import { recoveryReducer } from './recovery/slice';
import { schedulesReducer } from './schedules/slice';
import { settingsReducer } from './settings/slice';
import { sharedListItemsReducer } from './sharedListItems/slice';
import { sharedListsReducer } from './sharedLists/slice';
import { sleepTimerReducer } from './sleepTimer/slice';
import { smartPlaylistsReducer } from './smartPlaylists/slice';
import { soundBankActivityReducer } from './soundBankActivity/slice';
import { soundBanksReducer } from './soundBanks/slice';
import { storageReducer } from './storage/slice';
import { suspendedQueueReducer } from './suspendedQueue/slice';
import { syncReducer } from './sync/slice';
import { syncActivityReducer } from './syncActivity/slice';
import { tombstonesReducer } from './tombstones/slice';
import { unreadableFilesReducer } from './unreadableFiles/slice';
import { watchReducer } from './watch/slice';
import { watchFilesReducer } from './watchFiles/slice';

/** Each entry of these slices is one row in storage. Changing a stored shape needs a migration. */
const persistedReducers = {
    browse: browseReducer,
    history: historyReducer,
    importedTracks: importedTracksReducer,
    libraryStars: libraryStarsReducer,
    lyrics: lyricsReducer,
    playlists: playlistsReducer,
    playlistTracks: playlistTracksReducer,
    playStats: playStatsReducer,
    queue: queueReducer,
    ratings: ratingsReducer,
    recovery: recoveryReducer,
    schedules: schedulesReducer,
    settings: settingsReducer,
    sharedListItems: sharedListItemsReducer,
    sharedLists: sharedListsReducer,
    smartPlaylists: smartPlaylistsReducer,
    soundBanks: soundBanksReducer,
    suspendedQueue: suspendedQueueReducer,
    sync: syncReducer,
    tombstones: tombstonesReducer,
    unreadableFiles: unreadableFilesReducer,
    watchFiles: watchFilesReducer,
};

const transientReducers = {
    browseIndex: browseIndexReducer,
    fileImport: fileImportReducer,
    incomingShare: incomingShareReducer,
    library: libraryReducer,
    lifecycle: lifecycleReducer,
    linkedLibraryTracks: linkedLibraryTracksReducer,
    lyricsSearch: lyricsSearchReducer,
    midiRenders: midiRendersReducer,
    notice: noticeReducer,
    notificationAccess: notificationAccessReducer,
    playback: playbackReducer,
    quickRate: quickRateReducer,
    ratingLinks: ratingLinksReducer,
    ratingsImport: ratingsImportReducer,
    sleepTimer: sleepTimerReducer,
    soundBankActivity: soundBankActivityReducer,
    storage: storageReducer,
    syncActivity: syncActivityReducer,
    watch: watchReducer,
};

export type PersistedSliceName = keyof typeof persistedReducers;

export const PERSISTED_SLICE_NAMES = Object.keys(persistedReducers);

export const rootReducer = combineReducers({ ...persistedReducers, ...transientReducers });

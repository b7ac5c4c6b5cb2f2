import { NativeModules, Platform } from 'react-native';
import { createEmitter } from '@/domain/async/createEmitter';
import { createFakeNativeCatalogPlayer } from '../fakes/musicLibrary/createFakeNativeCatalogPlayer';
import {
    createFakeNativeLibrary,
    type FakeLibraryState,
} from '../fakes/musicLibrary/createFakeNativeLibrary';
import type { FakeSong } from '../fakes/musicLibrary/fakeSongs';
import { createNativeStorage } from './createNativeStorage';
import { createNativeTrackPlayer, type NativePlayerState } from './createNativeTrackPlayer';

/** What `NativeEventEmitter` requires of a module. */
const EMITTER_METHODS = { addListener: () => undefined, removeListeners: () => undefined };

/** They must exist on import, but no test here calls them. */
const UNUSED_MODULE_NAMES = [
    'NativeCloudDirectory',
    'NativeMidiRenderer',
    'RNCDatePicker',
    'RNCMaterialDatePicker',
    'RNCMaterialTimePicker',
    'RNCTimePicker',
    'RNDocumentPicker',
    'RNViewShot',
];

const ignoreListener = () => ({ remove: () => undefined });

function createLibraryModules(songs: FakeSong[]) {
    const state: FakeLibraryState = {
        platform: Platform.OS === 'android' ? 'android' : 'ios',
        access: 'undetermined',
        songs,
        playlists: [],
        firstMediaId: 1,
        modes: { promptAnswer: 'granted', scans: 'normal', writes: 'stored', hasSubscription: false },
    };
    return {
        NativeMusicLibrary: createFakeNativeLibrary(state, createEmitter()),
        RNPermissions: {
            check: async () => (state.access === 'granted' ? 'granted' : 'denied'),
            request: async () => (state.access = 'granted'),
        },
    };
}

function createIosOnlyModules() {
    return {
        NativeCatalogPlayer: createFakeNativeCatalogPlayer({}),
        NativeWatch: {
            startEvents: () => undefined,
            onStatus: ignoreListener,
            onTransferProgress: ignoreListener,
            onTransferFailure: ignoreListener,
            onCommand: ignoreListener,
        },
    };
}

/** Installs the native modules of an online phone whose library has `songs`. Returns what they receive. */
export function installNativeModules(songs: FakeSong[]) {
    const storedRows = new Map<string, string>();
    const player: NativePlayerState = { queue: [], activeTrack: undefined, playWhenReady: false };
    const widgetSnapshots: string[] = [];

    Object.assign(NativeModules, {
        ...Object.fromEntries(UNUSED_MODULE_NAMES.map((name) => [name, {}])),
        ...createLibraryModules(songs),
        ...(Platform.OS === 'ios' ? createIosOnlyModules() : {}),
        NativeCompanion: {
            publishSnapshot: async (snapshotJson: string) => widgetSnapshots.push(snapshotJson),
            readEvents: async () => [],
            startEvents: () => undefined,
            onEventQueued: ignoreListener,
        },
        NotifeeApiModule: {
            ...EMITTER_METHODS,
            getInitialNotification: async () => null,
            getNotificationSettings: async () => ({ authorizationStatus: 0, android: {}, ios: {} }),
            getTriggerNotificationIds: async () => [],
            isChannelBlocked: async () => false,
        },
        RNAsyncStorage: createNativeStorage(storedRows),
        RNCNetInfo: {
            ...EMITTER_METHODS,
            configure: () => undefined,
            // Without `isInternetReachable`, as on iOS, NetInfo's default configuration sends a request.
            getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
        },
        RNShare: { getConstants: () => ({}), open: async () => ({ success: true }) },
        TrackPlayerModule: { ...EMITTER_METHODS, ...createNativeTrackPlayer(player) },
    });
    return { storedRows, player, widgetSnapshots };
}

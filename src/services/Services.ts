import type { AppLifecycle } from './appLifecycle/AppLifecycle';
import type { Cloud } from './cloud/Cloud';
import type { Companion } from './companion/Companion';
import type { DocumentPicker } from './documentPicker/DocumentPicker';
import type { FileSystem } from './fileSystem/FileSystem';
import type { Logger } from './logger/Logger';
import type { LyricsProvider } from './lyricsProvider/LyricsProvider';
import type { MidiRenderer } from './midiRenderer/MidiRenderer';
import type { MusicLibrary } from './musicLibrary/MusicLibrary';
import type { Network } from './network/Network';
import type { Notifications } from './notifications/Notifications';
import type { Player } from './player/Player';
import type { ShareSheet } from './shareSheet/ShareSheet';
import type { KeyValueStorage } from './storage/KeyValueStorage';
import type { ViewCapture } from './viewCapture/ViewCapture';
import type { Watch } from './watch/Watch';

/** Everything outside the app. The entry point passes the implementations to `createStore`. */
export interface Services {
    appLifecycle: AppLifecycle;
    cloud: Cloud;
    companion: Companion;
    documentPicker: DocumentPicker;
    fileSystem: FileSystem;
    logger: Logger;
    lyricsProvider: LyricsProvider;
    midiRenderer: MidiRenderer;
    musicLibrary: MusicLibrary;
    network: Network;
    notifications: Notifications;
    player: Player;
    shareSheet: ShareSheet;
    storage: KeyValueStorage;
    viewCapture: ViewCapture;
    watch: Watch;
}

import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createDeviceAppLifecycle } from './appLifecycle/createDeviceAppLifecycle';
import { addCatalogPlayback } from './catalogPlayer/addCatalogPlayback';
import { createDeviceCloud } from './cloud/createDeviceCloud';
import { createDeviceCompanion } from './companion/createDeviceCompanion';
import { createDeviceDocumentPicker } from './documentPicker/createDeviceDocumentPicker';
import { createDeviceFileSystem } from './fileSystem/createDeviceFileSystem';
import { createDeviceLyricsProvider } from './lyricsProvider/createDeviceLyricsProvider';
import { createDeviceMidiRenderer } from './midiRenderer/createDeviceMidiRenderer';
import { createDeviceMusicLibrary } from './musicLibrary/createDeviceMusicLibrary';
import { createDeviceNetwork } from './network/createDeviceNetwork';
import { createDeviceNotifications } from './notifications/createDeviceNotifications';
import { createDevicePlayer } from './player/createDevicePlayer';
import type { Services } from './Services';
import { createDeviceShareSheet } from './shareSheet/createDeviceShareSheet';
import { createDeviceViewCapture } from './viewCapture/createDeviceViewCapture';
import { createDeviceWatch } from './watch/createDeviceWatch';

export function createDeviceServices(): Services {
    const fileSystem = createDeviceFileSystem();
    return {
        appLifecycle: createDeviceAppLifecycle(),
        cloud: createDeviceCloud(),
        companion: createDeviceCompanion(),
        documentPicker: createDeviceDocumentPicker(),
        fileSystem,
        logger: console,
        lyricsProvider: createDeviceLyricsProvider(),
        midiRenderer: createDeviceMidiRenderer(fileSystem),
        musicLibrary: createDeviceMusicLibrary(),
        network: createDeviceNetwork(),
        notifications: createDeviceNotifications(),
        player: addCatalogPlayback(createDevicePlayer()),
        shareSheet: createDeviceShareSheet(fileSystem),
        storage: createAsyncStorage('starling'),
        viewCapture: createDeviceViewCapture(fileSystem),
        watch: createDeviceWatch(fileSystem),
    };
}

import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createDeviceViewCapture } from '@/services/viewCapture/createDeviceViewCapture';
import { createStore, type AppStore } from '@/store/createStore';
import { createFakeFileSystem } from '../fakes/createFakeFileSystem';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { createPreviewMidiRenderer } from '../midi/createPreviewMidiRenderer';
import { createPreviewPlayer } from './createPreviewPlayer';
import { openBrowserFileStore } from './openBrowserFileStore';
import { pickBrowserFiles } from './pickBrowserFiles';
import { getPreviewOption } from './previewOptions';

export interface Preview {
    store: AppStore;
    services: Omit<FakeServices, 'player'>;
    /** Deletes all that the current scenario has stored. */
    eraseData(): Promise<void>;
}

/** Builds the store on the fakes. The player, view capture and AsyncStorage are real: they run in a browser. */
export async function createPreview(): Promise<Preview> {
    const platform = getPreviewOption('system');
    const databaseName = `starling-${getPreviewOption('scenario')}-${platform}`;
    const storage = createAsyncStorage(databaseName);
    const fileSystem = createFakeFileSystem(await openBrowserFileStore(`${databaseName}-files`));
    const services = createFakeServices({
        platform,
        storage,
        fileSystem,
        createMidiRenderer: createPreviewMidiRenderer,
        pickFiles: ({ allowsMultiple }) => pickBrowserFiles(fileSystem, allowsMultiple),
        logOutput: console,
    });
    services.storage.faults.failsReads = getPreviewOption('storage') === 'unreadable';

    async function eraseData(): Promise<void> {
        services.storage.faults.failsWrites = true;
        await Promise.all([storage.clear(), ...fileSystem.listAllPaths().map(fileSystem.deleteFile)]);
    }

    const store = createStore({
        ...services,
        player: createPreviewPlayer(),
        viewCapture: createDeviceViewCapture(fileSystem),
    });
    return { store, services, eraseData };
}

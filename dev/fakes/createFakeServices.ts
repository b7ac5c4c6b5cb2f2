import type { DocumentPicker } from '@/services/documentPicker/DocumentPicker';
import type { FileSystem } from '@/services/fileSystem/FileSystem';
import type { Logger } from '@/services/logger/Logger';
import type { MidiRenderer } from '@/services/midiRenderer/MidiRenderer';
import type { Services } from '@/services/Services';
import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';
import { createFakeAppLifecycle } from './createFakeAppLifecycle';
import { createFakeCloud } from './createFakeCloud';
import { createFakeCompanion } from './createFakeCompanion';
import { createFakeDocumentPicker } from './createFakeDocumentPicker';
import { createFakeFileSystem, type FakeFileSystem } from './createFakeFileSystem';
import { createFakeLogger } from './createFakeLogger';
import { createFakeLyricsProvider } from './createFakeLyricsProvider';
import { createFakeMusicLibrary } from './createFakeMusicLibrary';
import { createFakeNetwork } from './createFakeNetwork';
import { createFakeNotifications } from './createFakeNotifications';
import { createFakePlayer } from './createFakePlayer';
import { createFakeShareSheet } from './createFakeShareSheet';
import { createFakeStorage } from './createFakeStorage';
import { createFakeViewCapture } from './createFakeViewCapture';
import { createFakeWatch } from './createFakeWatch';
import type { FakeContext, FakePlatform } from './FakeContext';

/** What differs between the preview, Jest and Hermes. The fakes themselves run in all three. */
export interface FakeServiceOptions {
    platform: FakePlatform;
    createMidiRenderer: (fileSystem: FileSystem) => MidiRenderer;
    fileSystem?: FakeFileSystem;
    storage?: KeyValueStorage;
    pickFiles?: DocumentPicker['pickFiles'];
    logOutput?: Logger;
}

export type FakeServices = ReturnType<typeof createFakeServices>;

export function createFakeServices(options: FakeServiceOptions) {
    const { platform, fileSystem = createFakeFileSystem() } = options;
    const appLifecycle = createFakeAppLifecycle();
    const network = createFakeNetwork();
    const context: FakeContext = { platform, appLifecycle, fileSystem, network };
    return {
        appLifecycle,
        cloud: createFakeCloud(context),
        companion: createFakeCompanion(),
        documentPicker: createFakeDocumentPicker(context, options.pickFiles),
        fileSystem,
        logger: createFakeLogger(options.logOutput),
        lyricsProvider: createFakeLyricsProvider(context),
        midiRenderer: options.createMidiRenderer(fileSystem),
        musicLibrary: createFakeMusicLibrary(context),
        network,
        notifications: createFakeNotifications(context),
        player: createFakePlayer(),
        shareSheet: createFakeShareSheet(context),
        storage: createFakeStorage(options.storage),
        viewCapture: createFakeViewCapture(context),
        watch: createFakeWatch(context),
    } satisfies Services;
}

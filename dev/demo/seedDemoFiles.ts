import { createTrack } from '@/domain/tracks/track';
import { withTemporaryPath } from '@/services/fileSystem/temporaryFiles';
import { filesQueued, importSummaryDismissed, selectIsImporting } from '@/store/fileImport/slice';
import { getAudioPath, getImportedTrackId } from '@/store/fileImport/storedFiles';
import { importedTracksStored } from '@/store/importedTracks/slice';
import type { Preview } from '../preview/createPreview';
import { waitForStoreState } from '../preview/waitForStoreState';
import { DEMO_FILES } from './demoFiles';
import { createDemoMidi, DEMO_MIDI_INFO } from './demoMidi';

/** Bypasses the import, because inspecting a MIDI file would make the preview wait for the C++ build. */
function storeDemoMidi({ store, services: { fileSystem } }: Preview, addedAt: number): Promise<void> {
    return withTemporaryPath(fileSystem, async (path) => {
        await fileSystem.writeFile(path, createDemoMidi());
        const contentHash = await fileSystem.hashFile(path);
        const id = getImportedTrackId(contentHash);
        const fileUri = getAudioPath(contentHash, 'mid');
        await fileSystem.moveFile(path, fileUri);
        const track = createTrack({ ...DEMO_MIDI_INFO, id, fileUri, source: 'midi', format: 'mid', addedAt });
        store.dispatch(importedTracksStored([track]));
    });
}

/** Runs the files in dev/public/demo-files through the real import, and adds one MIDI file. */
export async function seedDemoFiles(preview: Preview): Promise<void> {
    const { store, services } = preview;
    const startedAt = Date.now();
    const files = await Promise.all(
        DEMO_FILES.map(async ({ name }) => {
            const response = await fetch(`/demo-files/${name}`);
            return services.fileSystem.addExternalFile(name, new Uint8Array(await response.arrayBuffer()));
        }),
    );
    store.dispatch(filesQueued(files));
    await waitForStoreState(store, (state) => !selectIsImporting(state));
    store.dispatch(importSummaryDismissed());
    await storeDemoMidi(preview, startedAt);
}

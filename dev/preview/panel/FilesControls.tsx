import { DEFAULT_FREE_BYTE_COUNT } from '../../fakes/createFakeFileSystem';
import type { Preview } from '../createPreview';
import { pickBrowserFiles } from '../pickBrowserFiles';
import { PanelCheckbox, PanelSection } from './controls';

const SLOW_COPY_MS = 2500;

export function FilesControls({ preview }: { preview: Preview }) {
    const { appLifecycle, fileSystem } = preview.services;

    async function openFileFromAnotherApp() {
        const files = await pickBrowserFiles(fileSystem, false);
        files.forEach(({ uri }) => appLifecycle.openUrl(uri));
    }

    return (
        <PanelSection title="Files">
            <PanelCheckbox
                label="Disk is full"
                onChange={(isChecked) => fileSystem.setFreeByteCount(isChecked ? 0 : DEFAULT_FREE_BYTE_COUNT)}
            />
            <PanelCheckbox
                label="Copying is slow"
                onChange={(isChecked) => fileSystem.setCopyDelayMs(isChecked ? SLOW_COPY_MS : 0)}
            />
            <button onClick={openFileFromAnotherApp}>Open a file in Starling…</button>
        </PanelSection>
    );
}

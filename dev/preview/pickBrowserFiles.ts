import type { ExternalFile } from '@/services/fileSystem/FileSystem';
import type { FakeFileSystem } from '../fakes/createFakeFileSystem';

/** Opens the browser's file dialog, and offers the chosen files to the fake file system. */
export async function pickBrowserFiles(
    fileSystem: FakeFileSystem,
    allowsMultiple: boolean,
): Promise<ExternalFile[]> {
    const input = Object.assign(document.createElement('input'), { type: 'file', multiple: allowsMultiple });
    await new Promise((resolve) => {
        input.addEventListener('change', resolve);
        input.addEventListener('cancel', resolve);
        input.click();
    });
    return Promise.all(
        Array.from(input.files ?? [], async (file) =>
            fileSystem.addExternalFile(file.name, new Uint8Array(await file.arrayBuffer())),
        ),
    );
}

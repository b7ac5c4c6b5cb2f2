import type { DocumentPicker } from '@/services/documentPicker/DocumentPicker';
import type { ExternalFile } from '@/services/fileSystem/FileSystem';
import type { FakeContext } from './FakeContext';

export interface FakeDocumentPicker extends DocumentPicker {
    /** Sets what the user picks the next time the picker opens. */
    setNextPick(files: ExternalFile[]): void;
}

/** `askUser` answers when no pick was set. By default, the user cancels. */
export function createFakeDocumentPicker(
    { fileSystem }: FakeContext,
    askUser: DocumentPicker['pickFiles'] = async () => [],
): FakeDocumentPicker {
    let nextPick: ExternalFile[] | null = null;
    return {
        async pickFiles(options) {
            const files = nextPick ?? (await askUser(options));
            nextPick = null;
            return files;
        },
        async resolveFileUrl(url) {
            const file = fileSystem.findExternalFile(url);
            if (!file) {
                throw new Error(`No file at url ${url}`);
            }
            return file;
        },
        setNextPick(files) {
            nextPick = files;
        },
    };
}

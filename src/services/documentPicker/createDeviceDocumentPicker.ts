import { pick } from '@react-native-documents/picker';
import { getFileName } from '@/domain/files/fileNames';
import NativeFileAccess from '@/specs/NativeFileAccess';
import type { ExternalFile } from '../fileSystem/FileSystem';
import type { DocumentPicker } from './DocumentPicker';
import { isPickCancelled } from './isPickCancelled';

interface FileDescription {
    uri: string;
    name?: string | null;
    size?: number | null;
}

function createExternalFile({ uri, name, size = null }: FileDescription): ExternalFile {
    return {
        uri,
        name: name ?? getFileName(decodeURIComponent(uri)),
        // Some providers report an unknown size as -1.
        size: size !== null && size >= 0 ? size : null,
    };
}

export function createDeviceDocumentPicker(): DocumentPicker {
    return {
        async pickFiles({ allowsMultiple }) {
            try {
                return (await pick({ allowMultiSelection: allowsMultiple })).map(createExternalFile);
            } catch (error) {
                if (isPickCancelled(error)) {
                    return [];
                }
                throw error;
            }
        },
        resolveFileUrl: async (uri) =>
            createExternalFile({ uri, ...(await NativeFileAccess.describeFile(uri)) }),
    };
}

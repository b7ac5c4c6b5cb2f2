import { TurboModuleRegistry, type TurboModule } from 'react-native';

export type CloudDirectoryEntry = {
    name: string;
    size: number;
};

/**
 * File access in a directory from the system picker. `reference` is a Base64 security-scoped bookmark on
 * iOS, and a document tree URI on Android. A call rejects with the code `access_lost`, `quota_exceeded`
 * or `io_error`.
 */
export interface Spec extends TurboModule {
    getDirectoryName(reference: string): Promise<string>;
    listFiles(reference: string): Promise<CloudDirectoryEntry[]>;
    /** Resolves with `null` if the file does not exist. */
    readFile(reference: string, name: string): Promise<string | null>;
    writeFile(reference: string, name: string, text: string): Promise<void>;
    /** Does nothing if the file does not exist. */
    deleteFile(reference: string, name: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeCloudDirectory');

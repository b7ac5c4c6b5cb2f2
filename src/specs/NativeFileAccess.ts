import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** A content provider may leave out either value. */
export type NativeFileDescription = {
    name?: string;
    size?: number;
};

/**
 * What react-native-fs lacks: it cannot name a content URI, copies through a 1 KiB buffer on Android, and on
 * iOS loads a whole file into memory to hash it. Every `url` is `file:` or `content:`; every `path` is absolute.
 */
export interface Spec extends TurboModule {
    describeFile(url: string): Promise<NativeFileDescription>;
    copyFile(url: string, path: string): Promise<void>;
    /** Resolves with the SHA-256 digest, in lower-case hexadecimal. */
    hashFile(path: string): Promise<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeFileAccess');

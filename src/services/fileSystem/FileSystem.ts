import type { ReadableFile } from '@/domain/files/readableFile';

/** A file outside app storage, from the document picker or another app. */
export interface ExternalFile {
    uri: string;
    name: string;
    /** `null` if the provider does not report it. */
    size: number | null;
}

export interface FileEntry {
    name: string;
    size: number;
    modifiedAt: number;
}

/** Holds unfinished and outgoing files. It is emptied at launch. */
export const TEMPORARY_DIRECTORY = 'temporary';

/**
 * App storage. Every `path` is relative to it, such as `audio/abc.flac`, because its absolute location
 * changes with iOS updates. Calls that write create the parent directory.
 */
export interface FileSystem {
    /** Returns the URL that the player, images and native modules load `path` from. */
    getUrl(path: string): string;
    hasFile(path: string): Promise<boolean>;
    /** Rejects if the file does not exist. */
    openFile(path: string): Promise<ReadableFile>;
    /** Resolves with no entries if `directory` does not exist. */
    listFiles(directory: string): Promise<FileEntry[]>;
    /** Not atomic: write to `TEMPORARY_DIRECTORY`, then call `moveFile`. */
    writeFile(path: string, bytes: Uint8Array): Promise<void>;
    appendFile(path: string, bytes: Uint8Array): Promise<void>;
    /** Atomic. Rejects if `toPath` exists. */
    moveFile(fromPath: string, toPath: string): Promise<void>;
    /** Does nothing if the file does not exist. */
    deleteFile(path: string): Promise<void>;
    /** Copies `file` to `path` without reading it into JavaScript. A picked file can be copied only once. */
    copyExternalFile(file: ExternalFile, path: string): Promise<void>;
    /** Deletes the copy that iOS made to hand `file` over. `copyExternalFile` does so by itself. */
    releaseExternalFile(file: ExternalFile): Promise<void>;
    /** Resolves with a digest of the content that can be a file name. It is computed outside JavaScript. */
    hashFile(path: string): Promise<string>;
    getFreeByteCount(): Promise<number>;
}

export interface SyncDirectoryEntry {
    name: string;
    /** In bytes, or 0 if the provider does not report it. */
    size: number;
}

/** A flat directory of UTF-8 text files. Every call rejects with a `SyncError`. */
export interface SyncDirectory {
    /** Lists files only, not subdirectories. */
    listFiles(signal?: AbortSignal): Promise<SyncDirectoryEntry[]>;
    /** Resolves with `null` if the file does not exist. */
    readFile(name: string, signal?: AbortSignal): Promise<string | null>;
    /** Creates a file. `name` must be new. A failed call can leave a truncated file. */
    writeFile(name: string, text: string, signal?: AbortSignal): Promise<void>;
    /** Does nothing if the file does not exist. */
    deleteFile(name: string, signal?: AbortSignal): Promise<void>;
}

import { createStore, del, entries, set } from 'idb-keyval';
import type { FileStore, StoredFile } from '../fakes/createFakeFileSystem';

/** The browser player cannot tell the format of a blob URL from anything but its type. */
const AUDIO_TYPES: Record<string, string> = {
    aac: 'audio/aac',
    flac: 'audio/flac',
    m4a: 'audio/mp4',
    mp3: 'audio/mpeg',
    wav: 'audio/wav',
};

/** Keeps the fake file system in IndexedDB, so that imported files survive a reload. */
export async function openBrowserFileStore(databaseName: string): Promise<FileStore> {
    const database = createStore(databaseName, 'files');
    const files = new Map(await entries<string, StoredFile>(database));
    const urlsByFile = new WeakMap<StoredFile, string>();

    return {
        files,
        setFile(path, file) {
            files.set(path, file);
            return set(path, file, database);
        },
        deleteFile(path) {
            files.delete(path);
            return del(path, database);
        },
        getUrl(path) {
            const file = files.get(path) ?? { bytes: new Uint8Array(), modifiedAt: 0 };
            const type = AUDIO_TYPES[path.slice(path.lastIndexOf('.') + 1)];
            const url = urlsByFile.get(file) ?? URL.createObjectURL(new Blob([file.bytes.slice()], { type }));
            urlsByFile.set(file, url);
            return url;
        },
    };
}

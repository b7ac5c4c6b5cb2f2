import { toBase64 } from '@exodus/bytes/base64.js';
import RNFS from 'react-native-fs';
import NativeFileAccess from '@/specs/NativeFileAccess';
import { TEMPORARY_DIRECTORY, type ExternalFile, type FileEntry, type FileSystem } from './FileSystem';
import { convertPathToUrl, convertUrlToPath, isFileUrl } from './fileUrls';
import { openDeviceFile, TRANSFER_SIZE } from './openDeviceFile';

/** 64 bits: the chance of any collision among 100,000 files is below one in a billion. */
const DIGEST_LENGTH = 16;
/** The app can rebuild their files, so they are left out of iOS device backups. */
const CACHE_DIRECTORIES = [TEMPORARY_DIRECTORY, 'renders'];
/** iOS puts a picked file into `tmp/<bundle id>-Inbox`, and one from another app into `Documents/Inbox`. */
const INBOX_FILE_PATH = /^(tmp\/[^/]+-Inbox|Documents\/Inbox)\/(?!\.\.?$)[^/]+$/;

function getAbsolutePath(path: string): string {
    return `${RNFS.DocumentDirectoryPath}/${path}`;
}

function hasFile(path: string): Promise<boolean> {
    return RNFS.exists(getAbsolutePath(path));
}

function createParentDirectory(path: string): Promise<void> {
    const directory = path.split('/').slice(0, -1).join('/');
    const options = { NSURLIsExcludedFromBackupKey: CACHE_DIRECTORIES.includes(directory) };
    return RNFS.mkdir(getAbsolutePath(directory), options);
}

async function deleteIfPresent(absolutePath: string): Promise<void> {
    if (await RNFS.exists(absolutePath)) {
        await RNFS.unlink(absolutePath);
    }
}

async function listFiles(directory: string): Promise<FileEntry[]> {
    const items = (await hasFile(directory)) ? await RNFS.readDir(getAbsolutePath(directory)) : [];
    return items
        .filter((item) => item.isFile())
        .map(({ name, size, mtime }) => ({ name, size, modifiedAt: mtime?.getTime() ?? 0 }));
}

/** `writeFirstPart` decides whether `bytes` replace or follow the content of the file. */
async function writeInParts(
    path: string,
    bytes: Uint8Array,
    writeFirstPart: typeof RNFS.appendFile,
): Promise<void> {
    const encodePart = (offset: number) => toBase64(bytes.subarray(offset, offset + TRANSFER_SIZE));
    await createParentDirectory(path);
    await writeFirstPart(getAbsolutePath(path), encodePart(0), 'base64');
    for (let offset = TRANSFER_SIZE; offset < bytes.length; offset += TRANSFER_SIZE) {
        await RNFS.appendFile(getAbsolutePath(path), encodePart(offset), 'base64');
    }
}

async function moveFile(fromPath: string, toPath: string): Promise<void> {
    // Android would overwrite the file.
    if (await hasFile(toPath)) {
        throw new Error(`EEXIST: a file exists at toPath ${toPath}`);
    }
    await createParentDirectory(toPath);
    await RNFS.moveFile(getAbsolutePath(fromPath), getAbsolutePath(toPath));
}

/** A directory of the same name outside the app's container holds the user's originals. */
function isInboxFile(absolutePath: string): boolean {
    const containerPrefix = RNFS.DocumentDirectoryPath.replace(/[^/]+$/, '');
    // On iOS, /var links to /private/var, and a URL can have either form.
    return [containerPrefix, `/private${containerPrefix}`].some(
        (prefix) =>
            absolutePath.startsWith(prefix) && INBOX_FILE_PATH.test(absolutePath.slice(prefix.length)),
    );
}

async function releaseExternalFile({ uri }: ExternalFile): Promise<void> {
    if (isFileUrl(uri) && isInboxFile(convertUrlToPath(uri))) {
        await deleteIfPresent(convertUrlToPath(uri));
    }
}

async function copyExternalFile(file: ExternalFile, path: string): Promise<void> {
    await createParentDirectory(path);
    await NativeFileAccess.copyFile(file.uri, getAbsolutePath(path));
    await releaseExternalFile(file);
}

/** App storage is the documents directory, which the system never purges. */
export function createDeviceFileSystem(): FileSystem {
    return {
        getUrl: (path) => convertPathToUrl(getAbsolutePath(path)),
        hasFile,
        openFile: (path) => openDeviceFile(getAbsolutePath(path)),
        listFiles,
        writeFile: (path, bytes) => writeInParts(path, bytes, RNFS.writeFile),
        appendFile: (path, bytes) => writeInParts(path, bytes, RNFS.appendFile),
        moveFile,
        deleteFile: (path) => deleteIfPresent(getAbsolutePath(path)),
        copyExternalFile,
        releaseExternalFile,
        hashFile: async (path) =>
            (await NativeFileAccess.hashFile(getAbsolutePath(path))).slice(0, DIGEST_LENGTH),
        getFreeByteCount: async () => (await RNFS.getFSInfo()).freeSpace,
    };
}

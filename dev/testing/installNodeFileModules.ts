import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { fileURLToPath } from 'node:url';
import { NativeModules } from 'react-native';

const REGULAR_FILE_TYPE = 0;
const DIRECTORY_TYPE = 1;

function describePath(path: string) {
    const stats = fs.statSync(path);
    const type = stats.isFile() ? REGULAR_FILE_TYPE : DIRECTORY_TYPE;
    return { size: stats.size, mtime: stats.mtimeMs / 1000, type };
}

/** Reproduces both platforms' faults: a `length` of 0 reads everything, and a read at the end fails. */
async function readBase64(path: string, length: number, position: number): Promise<string> {
    const bytes = fs.readFileSync(path);
    if (position >= bytes.length) {
        throw new Error(`position ${position} is at the end of the file`);
    }
    return bytes.subarray(position, length > 0 ? position + length : undefined).toString('base64');
}

/**
 * Stands in for the native side of react-native-fs and NativeFileAccess. Call it before importing either.
 * `resolvePath` maps a location that is read, such as a `content:` URL, to its file.
 */
export function installNodeFileModules(
    documentDirectory: string,
    resolvePath = (location: string) => location,
): void {
    NativeModules.RNFSManager = {
        RNFSDocumentDirectoryPath: documentDirectory,
        RNFSCachesDirectoryPath: `${documentDirectory}/../Caches`,
        RNFSFileTypeRegular: REGULAR_FILE_TYPE,
        RNFSFileTypeDirectory: DIRECTORY_TYPE,
        addListener: () => undefined,
        removeListeners: () => undefined,
        exists: async (path: string) => fs.existsSync(path),
        mkdir: async (path: string) => fs.mkdirSync(path, { recursive: true }),
        unlink: async (path: string) => fs.unlinkSync(path),
        stat: async (location: string) => describePath(resolvePath(location)),
        readDir: async (path: string) =>
            fs.readdirSync(path).map((name) => ({ name, ...describePath(`${path}/${name}`) })),
        read: (location: string, length: number, position: number) =>
            readBase64(resolvePath(location), length, position),
        writeFile: async (path: string, base64: string) => fs.writeFileSync(path, base64, 'base64'),
        appendFile: async (path: string, base64: string) => fs.appendFileSync(path, base64, 'base64'),
        copyFile: async (fromPath: string, toPath: string) => fs.copyFileSync(fromPath, toPath),
        moveFile: async (fromPath: string, toPath: string) => fs.renameSync(fromPath, toPath),
        getFSInfo: async () => ({ totalSpace: 128e9, freeSpace: 64e9 }),
    };
    NativeModules.NativeFileAccess = {
        describeFile: async (url: string) => ({ size: fs.statSync(fileURLToPath(url)).size }),
        copyFile: async (url: string, path: string) => fs.copyFileSync(fileURLToPath(url), path),
        hashFile: async (path: string) => createHash('sha256').update(fs.readFileSync(path)).digest('hex'),
    };
}

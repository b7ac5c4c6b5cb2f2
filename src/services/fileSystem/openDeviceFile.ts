import { fromBase64 } from '@exodus/bytes/base64.js';
import RNFS from 'react-native-fs';
import { getFileName } from '@/domain/files/fileNames';
import type { ReadableFile } from '@/domain/files/readableFile';

/** Bytes cross to native code as base64 text, so a large read or write is made in parts. */
export const TRANSFER_SIZE = 1024 * 1024;

/** `location` is an absolute path, or a `content:` URL of Android's media store. */
export async function openDeviceFile(location: string): Promise<ReadableFile> {
    const { size } = await RNFS.stat(location);

    // An empty range makes no call, because on iOS a length of 0 reads the whole file.
    async function readRange(position: number, length: number): Promise<Uint8Array> {
        const bytes = new Uint8Array(Math.max(0, Math.min(length, size - position)));
        for (let offset = 0; offset < bytes.length; offset += TRANSFER_SIZE) {
            const partLength = Math.min(TRANSFER_SIZE, bytes.length - offset);
            bytes.set(fromBase64(await RNFS.read(location, partLength, position + offset, 'base64')), offset);
        }
        return bytes;
    }

    return { name: getFileName(location), size, readRange };
}

import { CachesDirectoryPath, copyFile, exists, mkdir, unlink } from 'react-native-fs';
import Share from 'react-native-share';
import { getFileName } from '@/domain/files/fileNames';
import { createId } from '@/domain/ids/createId';
import type { FileSystem } from '../fileSystem/FileSystem';
import { convertPathToUrl, convertUrlToPath } from '../fileSystem/fileUrls';
import type { SharedFile, ShareSheet } from './ShareSheet';

const OUTGOING_DIRECTORY = `${CachesDirectoryPath}/outgoing`;

/**
 * Shares copies in the cache directory, for two reasons on Android: the FileProvider of react-native-share
 * serves no other private directory, and the receiving app reads the file after the sheet has closed.
 */
export function createDeviceShareSheet(fileSystem: FileSystem): ShareSheet {
    let isFirstShareOfLaunch = true;

    async function deleteCopiesOfEarlierLaunches(): Promise<void> {
        if (isFirstShareOfLaunch && (await exists(OUTGOING_DIRECTORY))) {
            await unlink(OUTGOING_DIRECTORY);
        }
        isFirstShareOfLaunch = false;
    }

    /** Resolves with the URL of the copy. */
    async function copyToCache({ path }: SharedFile): Promise<string> {
        const directory = `${OUTGOING_DIRECTORY}/${createId()}`;
        const copyPath = `${directory}/${getFileName(path)}`;
        await mkdir(directory);
        await copyFile(convertUrlToPath(fileSystem.getUrl(path)), copyPath);
        return convertPathToUrl(copyPath);
    }

    return {
        async shareContent({ message, files }) {
            await deleteCopiesOfEarlierLaunches();
            const urls = await Promise.all(files.map(copyToCache));
            // On Android, `urls` sends ACTION_SEND_MULTIPLE, which fewer apps accept.
            const attachments = urls.length > 1 ? { urls } : { url: urls[0], type: files[0]?.mimeType };
            await Share.open({ message, ...attachments, failOnCancel: false });
        },
    };
}

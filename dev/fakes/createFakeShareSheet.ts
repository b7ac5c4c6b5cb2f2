import { createEmitter, type Subscribe } from '@/domain/async/createEmitter';
import { readAllBytes } from '@/domain/files/readableFile';
import type { ShareSheet } from '@/services/shareSheet/ShareSheet';
import type { FakeContext } from './FakeContext';

/** What the receiving app got. */
export interface ReceivedShare {
    message?: string;
    files: { name: string; mimeType: string; bytes: Uint8Array }[];
}

export interface FakeShareSheet extends ShareSheet {
    getLastShare(): ReceivedShare | undefined;
    subscribeToShares: Subscribe<ReceivedShare>;
}

export function createFakeShareSheet({ fileSystem }: FakeContext): FakeShareSheet {
    const shares = createEmitter<ReceivedShare>();
    let lastShare: ReceivedShare | undefined;
    return {
        async shareContent({ message, files }) {
            const receivedFiles = files.map(async ({ path, mimeType }) => {
                const file = await fileSystem.openFile(path);
                return { name: file.name, mimeType, bytes: await readAllBytes(file) };
            });
            lastShare = { message, files: await Promise.all(receivedFiles) };
            shares.emit(lastShare);
        },
        getLastShare: () => lastShare,
        subscribeToShares: shares.subscribe,
    };
}

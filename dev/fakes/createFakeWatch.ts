import { createEmitter } from '@/domain/async/createEmitter';
import type { Watch, WatchEvent, WatchFile, WatchStatus } from '@/services/watch/Watch';
import type { FakeContext } from './FakeContext';

type Pairing = Omit<WatchStatus, 'storedTrackIds'>;

export interface FakeWatch extends Watch {
    /** The unfinished transfers, by track id. They advance only through the methods below. */
    transfers: Map<string, { file: WatchFile; fraction: number }>;
    /** The files on the watch, by track id. */
    storedFiles: Map<string, WatchFile>;
    setPairing(pairing: Pairing): void;
    setTransferProgress(fraction: number): void;
    completeTransfers(): void;
    failTransfers(): void;
    emit(event: WatchEvent): void;
}

/** Starts as a paired watch with the app installed. On Android it reports nothing. */
export function createFakeWatch({ platform, fileSystem }: FakeContext): FakeWatch {
    const { emit, subscribe } = createEmitter<WatchEvent>();
    const transfers: FakeWatch['transfers'] = new Map();
    const storedFiles: FakeWatch['storedFiles'] = new Map();
    let pairing: Pairing = { isPaired: true, isAppInstalled: true };

    function reportStatus(): void {
        emit({ type: 'status', status: { ...pairing, storedTrackIds: [...storedFiles.keys()] } });
    }

    function reportProgress(): void {
        transfers.forEach(({ fraction }, trackId) => emit({ type: 'transferProgress', trackId, fraction }));
    }

    function failTransfers(): void {
        for (const trackId of [...transfers.keys()]) {
            transfers.delete(trackId);
            emit({ type: 'transferFailure', trackId, message: 'WCErrorCodeInsufficientSpace' });
        }
    }

    return {
        async sendFile(file) {
            if (!pairing.isAppInstalled) {
                throw new Error('WCErrorCodeWatchAppNotInstalled');
            }
            await fileSystem.openFile(file.path);
            transfers.set(file.track.id, { file, fraction: 0 });
            reportProgress();
        },
        cancelTransfer: async (trackId) => void transfers.delete(trackId),
        async updateTrack(track) {
            const file = storedFiles.get(track.id);
            if (file) {
                storedFiles.set(track.id, { ...file, track });
            }
        },
        async removeFile(trackId) {
            storedFiles.delete(trackId);
            reportStatus();
        },
        subscribe(listener) {
            if (platform === 'android') {
                return () => undefined;
            }
            const unsubscribe = subscribe(listener);
            reportStatus();
            reportProgress();
            return unsubscribe;
        },

        transfers,
        storedFiles,
        setPairing(newPairing) {
            pairing = newPairing;
            if (!pairing.isAppInstalled) {
                storedFiles.clear();
                failTransfers();
            }
            reportStatus();
        },
        setTransferProgress(fraction) {
            transfers.forEach((transfer) => (transfer.fraction = fraction));
            reportProgress();
        },
        completeTransfers() {
            transfers.forEach(({ file }, trackId) => storedFiles.set(trackId, file));
            transfers.clear();
            reportStatus();
        },
        failTransfers,
        emit,
    };
}

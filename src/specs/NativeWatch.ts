import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

type WatchStatus = { isPaired: boolean; isAppInstalled: boolean; storedTrackIds: string[] };
type TransferProgress = { trackId: string; fraction: number };
type TransferFailure = { trackId: string; message: string };
type PlaybackCommand = { command: 'play' | 'pause' | 'next' | 'previous' };

export interface Spec extends TurboModule {
    /** No event is emitted before this call. The first ones describe the current state. */
    startEvents(): void;
    sendFile(trackJson: string, fileUrl: string, needsConversion: boolean): Promise<void>;
    cancelTransfer(trackId: string): Promise<void>;
    updateTrack(trackJson: string): Promise<void>;
    removeFile(trackId: string): Promise<void>;
    readonly onStatus: CodegenTypes.EventEmitter<WatchStatus>;
    readonly onTransferProgress: CodegenTypes.EventEmitter<TransferProgress>;
    readonly onTransferFailure: CodegenTypes.EventEmitter<TransferFailure>;
    readonly onCommand: CodegenTypes.EventEmitter<PlaybackCommand>;
}

/** `null` on Android. */
export default TurboModuleRegistry.get<Spec>('NativeWatch');

import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

type QueuedEvent = { id: string; json: string };

export interface Spec extends TurboModule {
    publishSnapshot(snapshotJson: string, artworkUrl: string | null): Promise<void>;
    readEvents(): Promise<QueuedEvent[]>;
    deleteEvents(eventIds: string[]): Promise<void>;
    /** Starts `onEventQueued` events. Further calls do nothing. */
    startEvents(): void;
    readonly onEventQueued: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeCompanion');

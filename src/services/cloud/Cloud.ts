import type { DirectoryLocation, SyncLocation, WebDavLocation } from '@/domain/sync/syncLocation';
import type { CloudStore } from './CloudStore';

/** Chooses, tests and opens sync locations. A call rejects with a `SyncError` if the location cannot be used. */
export interface Cloud {
    /** Opens the system picker. Resolves with `null` if the user cancels. */
    pickDirectory(): Promise<DirectoryLocation | null>;
    /** Creates the collection if it is missing, tests it, and then saves `password` in the keystore. */
    connectWebDav(location: WebDavLocation, password: string): Promise<void>;
    openStore(location: SyncLocation, deviceId: string): Promise<CloudStore>;
    /** Deletes the saved password or gives up the directory permission. It deletes no sync file. */
    releaseLocation(location: SyncLocation): Promise<void>;
}

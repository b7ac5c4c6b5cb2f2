import { applyCursorChange } from '@/domain/sync/syncCursor';
import type { CloudStore } from '@/services/cloud/CloudStore';
import { createCloudStore } from '@/services/cloud/createCloudStore';
import type { SyncDirectory } from '@/services/cloud/SyncDirectory';
import { pullSnapshot, pushNewerRatings } from './cloudTransfer';
import type { Terminal } from './createTerminal';
import { readState, writeState, type DesktopState } from './desktopState';
import type { DesktopLibrary, DesktopTrack, TrackChange } from './libraries/DesktopLibrary';
import { mergeIntoMap, planSync } from './planSync';
import { printFailures, printPlan, printSkippedSyncFiles } from './report';

export interface SyncJob {
    library: DesktopLibrary;
    directory: SyncDirectory;
    locationId: string;
    statePath: string;
    /** If false, nothing is written: not the library, the location or the state. */
    appliesChanges: boolean;
    terminal: Terminal;
}

/** Writes `changes`, then stores and resolves with `state` and the values that the library now has. */
async function updateLibrary(
    { library, statePath, terminal }: SyncJob,
    state: DesktopState,
    tracks: readonly DesktopTrack[],
    changes: readonly TrackChange[],
): Promise<DesktopState> {
    const lastLibraryValues = { ...state.lastLibraryValues };
    const updatedState = { ...state, lastLibraryValues };
    tracks.forEach(({ id, values }) => (lastLibraryValues[id] = values));
    // If the run is interrupted, a track without a last value cannot echo what was written to it.
    changes.forEach(({ track }) => delete lastLibraryValues[track.id]);
    await writeState(statePath, updatedState);
    if (changes.length === 0) {
        return updatedState;
    }

    const failures = await library.writeChanges(changes, (fraction) =>
        terminal.showProgress('Changing the library', fraction),
    );
    const failedIds = new Set(failures.map(({ id }) => id));
    for (const { track, values } of changes) {
        if (!failedIds.has(track.id)) {
            lastLibraryValues[track.id] = { ...track.values, ...values };
        }
    }
    await writeState(statePath, updatedState);
    printFailures(terminal, "Couldn't change", failures);
    if (failures.length > 0) {
        throw new Error(
            `${failures.length} of ${changes.length} changes failed. The next run tries them again.`,
        );
    }
    return updatedState;
}

async function compactOwnFiles(
    cloudStore: CloudStore,
    statePath: string,
    state: DesktopState,
): Promise<void> {
    const change = await cloudStore.compactFiles(state.cursor);
    if (change.removedNames.length > 0) {
        await writeState(statePath, { ...state, cursor: applyCursorChange(state.cursor, change) });
    }
}

/** Syncs one library with one location. Rejects with a message for the user, after doing all that it can. */
export async function syncLibrary(job: SyncJob): Promise<void> {
    const { library, locationId, terminal } = job;
    const state = await readState(job.statePath);
    const cloudStore = createCloudStore(job.directory, state.deviceId);

    const snapshot = await pullSnapshot(cloudStore, state, locationId, (fraction) =>
        terminal.showProgress('Getting ratings', fraction),
    );
    printSkippedSyncFiles(terminal, snapshot.cursor);
    const { tracks, failures } = await library.readTracks((fraction) =>
        terminal.showProgress('Reading the library', fraction),
    );
    printFailures(terminal, "Couldn't read", failures);

    const ratings = mergeIntoMap(state.ratings, [...snapshot.ratings.values()]);
    const plan = await planSync({ ...state, ratings }, tracks, library.fields);
    printPlan(terminal, plan, tracks.length);

    if (job.appliesChanges) {
        terminal.showProgress('Sending ratings', 0);
        const cursor = await pushNewerRatings(cloudStore, plan.ratings, snapshot);
        const storedState = await updateLibrary(
            job,
            { ...state, locationId, cursor, ratings: plan.ratings },
            tracks,
            plan.libraryChanges,
        );
        await compactOwnFiles(cloudStore, job.statePath, storedState);
    }
    if (snapshot.readErrors.length > 0) {
        throw snapshot.readErrors[0];
    }
    terminal.printLine(job.appliesChanges ? 'Done.' : 'Nothing was changed. Add --apply to sync.');
}

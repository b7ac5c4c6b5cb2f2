import { listValues } from '@/domain/collections/shardedMap';
import { convertEventToRating } from '@/domain/companion/ratingEvent';
import { createCompanionTrack } from '@/domain/companion/snapshot';
import { createRating, MAX_STARS } from '@/domain/ratings/rating';
import type { Track } from '@/domain/tracks/track';
import { exportBackup, pickBackup } from '@/store/backup/fileThunks';
import { restoreBackup } from '@/store/backup/restoreBackup';
import { filesQueued } from '@/store/fileImport/slice';
import { deleteImportedTrack } from '@/store/importedTracks/thunks';
import { selectLibraryStatus } from '@/store/library/selectors';
import { editRatings } from '@/store/ratings/thunks';
import { flushStorage } from '@/store/storage/thunks';
import { changeSyncLocation } from '@/store/sync/thunks';
import { syncRequested } from '@/store/syncActivity/slice';
import { selectAllTracks, selectImportedTracks } from '@/store/tracks/selectors';
import type { Random } from '../demo/createRandom';
import { FAKE_DIRECTORY_LOCATION } from '../fakes/createFakeCloud';
import { createRatingEvent } from '../fakes/createFakeCompanion';
import { playAllTracks } from '../testing/tracks';
import type { Launch } from './sequence';
import { AUDIO_FILES } from './songs';

/** The next action does not wait for the returned promise, which never settles after a kill. */
type UserAction = (launch: Launch) => void | Promise<void>;

function pickValues(random: Random) {
    return random.pickItem([
        { stars: random.nextInteger(0, MAX_STARS) },
        { love: random.pickItem(['none', 'love'] as const) },
    ]);
}

function rateTrack({ store, model, random, userRatings }: Launch): void {
    const tracks = selectAllTracks(store.getState());
    if (tracks.length > 0) {
        const edit = { target: random.pickItem(tracks), values: pickValues(random) };
        model.recordChange(edit.target.title, edit.values, Date.now());
        userRatings.push(createRating(edit, { updatedAt: Date.now(), deviceId: '' }));
        store.dispatch(editRatings([edit]));
    }
}

function tapWidget({ phone, model, random, knownTracks }: Launch): void {
    const track = random.pickItem([...knownTracks.values()]);
    const event = createRatingEvent(createCompanionTrack(track, undefined), pickValues(random));
    model.recordChange(track.title, event.values, event.updatedAt);
    model.requireRatings([convertEventToRating(event, '')]);
    phone.services.companion.sendEvent(event);
}

function rateOnOtherDevice({ phone, model, random, knownTracks }: Launch): void {
    const track = random.pickItem([...knownTracks.values()]);
    const values = pickValues(random);
    // Persistent ids differ between devices, so this record has to be linked to its track.
    const ratingKey = track.libraryPersistentId === null ? track.ratingKey : `B${track.ratingKey}`;
    model.recordChange(track.title, values, Date.now());
    phone.services.cloud.pushFromOtherDevice([{ target: { ...track, ratingKey }, values }]);
}

function importFiles({ store, phone, random }: Launch): void {
    const files = Array.from({ length: random.nextInteger(1, 3) }, () => random.pickItem(AUDIO_FILES));
    store.dispatch(
        filesQueued(files.map(({ name, bytes }) => phone.services.fileSystem.addExternalFile(name, bytes))),
    );
}

function hasOtherCopy({ store, phone, runningDeletions }: Launch, deletedTrack: Track): boolean {
    const paths = phone.services.fileSystem.listAllPaths();
    const otherTracks = selectImportedTracks(store.getState()).filter(
        (track) =>
            track !== deletedTrack && !runningDeletions.has(track) && paths.includes(track.fileUri ?? ''),
    );
    return [...otherTracks, ...phone.services.musicLibrary.getSongs()].some(
        ({ title }) => title === deletedTrack.title,
    );
}

async function deleteFile(launch: Launch): Promise<void> {
    const { store, model, random, runningDeletions, injector } = launch;
    const tracks = selectImportedTracks(store.getState()).filter((track) => !runningDeletions.has(track));
    if (tracks.length === 0) {
        return;
    }
    const track = random.pickItem(tracks);
    const removesRating = !hasOtherCopy(launch, track);
    const wasLibraryReady = selectLibraryStatus(store.getState()) === 'ready';
    const startedAt = Date.now();
    runningDeletions.set(track, { removesRating });
    await store.dispatch(deleteImportedTrack(track));
    if (injector.isKilled) {
        // The deletion stays listed as running, which allows either outcome.
        return;
    }
    runningDeletions.delete(track);
    if (removesRating) {
        model.allowDeletion(track.title, Date.now());
        const isGone = selectAllTracks(store.getState()).every(({ title }) => title !== track.title);
        if (isGone && wasLibraryReady && !store.getState().storage.hasWriteError) {
            model.requireDeletion(track.title, startedAt);
        }
    }
}

/** Backup and Restore show the error of a rejected task. */
const ignoreError = () => null;

async function saveBackup({ store }: Launch): Promise<void> {
    await store.dispatch(exportBackup()).catch(ignoreError);
}

async function restoreSavedBackup({ store, phone, userRatings }: Launch): Promise<void> {
    const { shareSheet, documentPicker, fileSystem } = phone.services;
    const file = shareSheet.getLastShare()?.files[0];
    documentPicker.setNextPick(file ? [fileSystem.addExternalFile(file.name, file.bytes)] : []);
    const backup = await store.dispatch(pickBackup()).catch(ignoreError);
    if (backup) {
        await store.dispatch(restoreBackup(backup));
        userRatings.push(...backup.ratings);
    }
}

async function flushRatings({ store, model }: Launch): Promise<void> {
    const ratings = listValues(store.getState().ratings);
    if (await store.dispatch(flushStorage())) {
        model.requireRatings(ratings);
    }
}

function toggleSync({ store, random }: Launch): Promise<void> {
    return store.dispatch(
        changeSyncLocation(random.nextFraction() < 0.8 ? { ...FAKE_DIRECTORY_LOCATION } : null),
    );
}

function requestSync({ store }: Launch): void {
    store.dispatch(syncRequested());
}

function toggleNetwork({ phone: { services } }: Launch): void {
    services.network.setOnline(!services.network.isOnline());
}

/** Leaving the foreground writes the automatic backup. */
function toggleForeground({ phone: { services } }: Launch): void {
    services.appLifecycle.setForeground(!services.appLifecycle.isInForeground());
}

function playTracks({ store }: Launch): void {
    playAllTracks(store);
}

function freeDisk({ phone }: Launch): void {
    phone.freeDisk();
}

const ACTION_WEIGHTS: [UserAction, number][] = [
    [rateTrack, 8],
    [tapWidget, 3],
    [rateOnOtherDevice, 2],
    [importFiles, 3],
    [deleteFile, 3],
    [saveBackup, 1],
    [restoreSavedBackup, 2],
    [flushRatings, 1],
    [toggleSync, 2],
    [requestSync, 1],
    [toggleNetwork, 1],
    [toggleForeground, 3],
    [playTracks, 1],
    [freeDisk, 1],
];

export const USER_ACTIONS = ACTION_WEIGHTS.flatMap(([action, weight]) =>
    Array<UserAction>(weight).fill(action),
);

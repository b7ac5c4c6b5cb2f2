import type { FakeWatch } from '@dev/fakes/createFakeWatch';
import { createTestDevice, SETTLE_MS, type TestDevice } from '@dev/testing/createTestDevice';
import { storeImportedTracks } from '@dev/testing/importFiles';
import { createTestTrack, playAllTracks } from '@dev/testing/tracks';
import { renameTrack, type Track } from '@/domain/tracks/track';
import type { AppStore } from '../createStore';
import { importedTracksStored } from '../importedTracks/slice';
import { deleteImportedTrack } from '../importedTracks/thunks';
import { selectIsPlaying } from '../playback/slice';
import { rateBatch, setStars } from '../ratings/tapThunks';
import { selectIsOnWatch } from '../watchFiles/slice';
import { selectWatchOperation, transferRequested } from './slice';
import { cancelTransfer } from './thunks';

const SONG = createTestTrack({ title: 'Song' });
const FLAC_SONG = createTestTrack({ title: 'Lossless', format: 'flac', fileUri: 'audio/Lossless.flac' });

let device: TestDevice;
let watch: FakeWatch;
let store: AppStore;

beforeEach(async () => {
    device = createTestDevice();
    watch = device.services.watch;
    store = await device.launchApp();
    await storeImportedTracks(device, store, [SONG, FLAC_SONG]);
});

function advanceTime(): Promise<void> {
    return jest.advanceTimersByTimeAsync(SETTLE_MS);
}

async function requestTransfer(track: Track): Promise<void> {
    store.dispatch(transferRequested(track));
    await advanceTime();
}

async function storeOnWatch(track: Track): Promise<void> {
    await requestTransfer(track);
    watch.completeTransfers();
    await advanceTime();
}

describe('a transfer', () => {
    test.each([
        { track: SONG, needsConversion: false },
        { track: FLAC_SONG, needsConversion: true },
    ])('of $track.format has needsConversion $needsConversion', async ({ track, needsConversion }) => {
        await requestTransfer(track);

        expect(watch.transfers.get(track.id)?.file).toMatchObject({ path: track.fileUri, needsConversion });
    });

    test('sets onWatch only on acknowledgement', async () => {
        await requestTransfer(SONG);
        watch.setTransferProgress(1);
        expect(selectIsOnWatch(store.getState(), SONG.id)).toBe(false);

        watch.completeTransfers();

        expect(selectIsOnWatch(store.getState(), SONG.id)).toBe(true);
    });

    test('ignores progress that arrives after the acknowledgement', async () => {
        await storeOnWatch(SONG);

        watch.emit({ type: 'transferProgress', trackId: SONG.id, fraction: 1 });

        expect(selectWatchOperation(store.getState(), SONG.id)).toBeUndefined();
    });

    test('keeps its progress across a restart', async () => {
        await requestTransfer(SONG);
        watch.setTransferProgress(0.4);

        store = await device.launchApp();

        expect(selectWatchOperation(store.getState(), SONG.id)).toEqual({ phase: 'sending', fraction: 0.4 });
    });

    test('can finish while the app is closed', async () => {
        await requestTransfer(SONG);
        device.killApp();

        watch.completeTransfers();

        expect(selectIsOnWatch((await device.launchApp()).getState(), SONG.id)).toBe(true);
    });

    test('fails if the file cannot be read', async () => {
        await device.services.fileSystem.deleteFile('audio/Song.mp3');

        await requestTransfer(SONG);

        expect(selectWatchOperation(store.getState(), SONG.id)).toEqual({ phase: 'failed' });
    });

    test('does not fail when its conversion is cancelled', async () => {
        watch.sendFile = () =>
            new Promise((_resolve, reject) => setTimeout(reject, 1000, new Error('Cancelled')));
        await requestTransfer(FLAC_SONG);

        await store.dispatch(cancelTransfer(FLAC_SONG.id));
        await jest.advanceTimersByTimeAsync(1000);

        expect(selectWatchOperation(store.getState(), FLAC_SONG.id)).toBeUndefined();
    });

    test('stops when its file is deleted', async () => {
        await requestTransfer(SONG);

        store.dispatch(deleteImportedTrack(SONG));
        await advanceTime();

        expect(watch.transfers.size).toBe(0);
    });

    test('is followed by a rating that was made during it', async () => {
        await requestTransfer(SONG);
        store.dispatch(setStars(SONG, 3));

        watch.completeTransfers();
        await advanceTime();

        expect(watch.storedFiles.get(SONG.id)?.track.stars).toBe(3);
    });
});

describe('a file on the watch', () => {
    beforeEach(() => storeOnWatch(SONG));

    test('follows a rating on the phone', async () => {
        store.dispatch(setStars(SONG, 5));
        await advanceTime();

        expect(watch.storedFiles.get(SONG.id)?.track.stars).toBe(5);
    });

    test('follows a rename on the phone', async () => {
        store.dispatch(importedTracksStored([renameTrack(SONG, 'Renamed')]));
        await advanceTime();

        expect(watch.storedFiles.get(SONG.id)?.track.title).toBe('Renamed');
    });

    test('is removed when it is deleted on the phone', async () => {
        store.dispatch(deleteImportedTrack(SONG));
        await advanceTime();

        expect(watch.storedFiles.size).toBe(0);
    });

    test('is removed on deletion although cancelling a transfer fails', async () => {
        jest.spyOn(watch, 'cancelTransfer').mockRejectedValue(new Error('The session is not activated'));

        store.dispatch(deleteImportedTrack(SONG));
        await advanceTime();

        expect(watch.storedFiles.size).toBe(0);
    });

    test('follows a batch rating although the update of another file fails', async () => {
        await storeOnWatch(FLAC_SONG);
        jest.spyOn(watch, 'updateTrack').mockRejectedValueOnce(new Error('The payload is too large'));

        store.dispatch(rateBatch([SONG, FLAC_SONG], { stars: 5 }, 'Rated'));
        await advanceTime();

        expect(watch.storedFiles.get(FLAC_SONG.id)?.track.stars).toBe(5);
    });

    test('loses onWatch when it is removed there', async () => {
        await watch.removeFile(SONG.id);

        expect(selectIsOnWatch(store.getState(), SONG.id)).toBe(false);
    });

    test('causes no message at launch', async () => {
        const updateTrack = jest.spyOn(watch, 'updateTrack');

        await device.launchApp();

        expect(updateTrack).not.toHaveBeenCalled();
    });
});

test('a transport command from the watch controls the phone', async () => {
    playAllTracks(store);
    await advanceTime();

    watch.emit({ type: 'command', command: 'pause' });

    expect(selectIsPlaying(store.getState())).toBe(false);
});

import { generateLibraryXml } from '@dev/demo/generateLibraryXml';
import type { FakeSong } from '@dev/fakes/musicLibrary/fakeSongs';
import { getLastSharedFile, settleTask } from '@dev/testing/backups';
import { createTestDevice, SETTLE_MS } from '@dev/testing/createTestDevice';
import { setNextPick } from '@dev/testing/importFiles';
import { createTestTrack } from '@dev/testing/tracks';
import { listValues } from '@/domain/collections/shardedMap';
import { listHistoryEntries } from '@/domain/history/history';
import { INITIAL_UPDATED_AT, UNRATED, type RatingValues } from '@/domain/ratings/rating';
import { MAX_RATINGS_FILE_SIZE } from '@/domain/ratingsFile/ratingsFile';
import { encodeText } from '@/domain/text/encodeText';
import { selectShownRating } from '../ratings/selectors';
import { editRatings } from '../ratings/thunks';
import { selectExportedRatings } from '../ratingsExport/selectors';
import { exportRatings } from '../ratingsExport/thunks';
import { selectAllTracks } from '../tracks/selectors';
import { ratingsImportDismissed } from './slice';
import { applyRatingsImport, previewRatingsImport, type ConflictResolution } from './thunks';

const CANOPY = { title: 'Canopy', artist: 'Oda' };

/** More than one chunk of edits. */
const MANY_SONGS = Array.from({ length: 2100 }, (_, index) => ({ title: `Song ${index}`, artist: 'Oda' }));
const MANY_RATINGS = generateLibraryXml(MANY_SONGS.map((song) => ({ ...song, stars: 4 })));

const createCsv = (...rows: string[]) => encodeText(['title,artist,stars,love', ...rows].join('\n'));

async function launchWithLibrary(songs: FakeSong[]) {
    const device = createTestDevice();
    device.services.musicLibrary.setSongs(songs);
    const { dispatch, getState } = await device.launchApp();
    const tracks = selectAllTracks(getState());

    async function previewFile(bytes: Uint8Array) {
        setNextPick(device, [{ name: 'ratings', bytes }]);
        await settleTask(dispatch(previewRatingsImport()));
        const { ratingsImport } = getState();
        if (ratingsImport.status !== 'preview') {
            throw new Error(`Expected the status preview, got ${JSON.stringify(ratingsImport)}`);
        }
        return ratingsImport.plan;
    }

    return {
        device,
        dispatch,
        getState,
        previewFile,
        importFile: async (bytes: Uint8Array, resolution: ConflictResolution = 'keepExisting') =>
            settleTask(dispatch(applyRatingsImport(await previewFile(bytes), resolution))),
        rateTracks: (...values: Partial<RatingValues>[]) =>
            dispatch(editRatings(tracks.map((target, index) => ({ target, values: values[index] ?? {} })))),
        listRatings: () => tracks.map(({ ratingKey }) => selectShownRating(getState(), ratingKey) ?? UNRATED),
    };
}

test('an imported rating is an initial value, which any real change defeats', async () => {
    const { importFile, listRatings } = await launchWithLibrary([CANOPY]);
    await importFile(createCsv('Canopy,Oda,4,'), 'overwrite');
    expect(listRatings()).toMatchObject([{ stars: 4, updatedAt: INITIAL_UPDATED_AT }]);
});

test('a preview waits for the first library scan', async () => {
    const device = createTestDevice();
    const { musicLibrary } = device.services;
    musicLibrary.setSongs([CANOPY]);
    jest.spyOn(musicLibrary, 'getAccess').mockReturnValueOnce(
        new Promise((resolve) => setTimeout(resolve, 3000, 'granted')),
    );
    const { dispatch, getState } = await device.launchApp();
    setNextPick(device, [{ name: 'ratings', bytes: createCsv('Canopy,Oda,4,') }]);

    dispatch(previewRatingsImport());
    await jest.advanceTimersByTimeAsync(5000);

    expect(getState().ratingsImport).toMatchObject({ plan: { additions: [{ values: { stars: 4 } }] } });
});

test('a rating that the user cleared is a conflict', async () => {
    const { previewFile, rateTracks } = await launchWithLibrary([CANOPY]);
    rateTracks({ stars: 0 });
    expect((await previewFile(createCsv('Canopy,Oda,4,'))).conflicts).toHaveLength(1);
});

test('a track that keeps its stars still gets the heart', async () => {
    const { importFile, listRatings, rateTracks } = await launchWithLibrary([CANOPY]);
    rateTracks({ stars: 2 });
    await importFile(createCsv('Canopy,Oda,4,love'));
    expect(listRatings()).toMatchObject([{ stars: 2, love: 'love' }]);
});

test('overwriting clears no field that the file leaves empty', async () => {
    const { importFile, listRatings, rateTracks } = await launchWithLibrary([CANOPY]);
    rateTracks({ stars: 2, love: 'love' });
    await importFile(createCsv('Canopy,Oda,4,none'), 'overwrite');
    expect(listRatings()).toMatchObject([{ stars: 4, love: 'love' }]);
});

test('of several rows for one track, the first value of each field applies', async () => {
    const { importFile, listRatings } = await launchWithLibrary([CANOPY]);
    await importFile(createCsv('Canopy,Oda,4,', 'CANOPY,oda,1,love'));
    expect(listRatings()).toMatchObject([{ stars: 4, love: 'love' }]);
});

test('an import of several chunks is one history entry', async () => {
    const { getState, importFile } = await launchWithLibrary(MANY_SONGS);
    await importFile(MANY_RATINGS);
    expect(listHistoryEntries(getState().history)).toMatchObject([{ origin: 'import', trackCount: 2100 }]);
});

test('cancelling between chunks reverts the applied ones', async () => {
    const { dispatch, getState, previewFile } = await launchWithLibrary(MANY_SONGS);
    const task = dispatch(applyRatingsImport(await previewFile(MANY_RATINGS), 'keepExisting'));
    while (listValues(getState().ratings).length === 0) {
        await jest.advanceTimersToNextTimerAsync();
    }
    dispatch(ratingsImportDismissed());
    await settleTask(task);
    expect(new Set(listValues(getState().ratings).map(({ stars }) => stars))).toEqual(new Set([0]));
});

test('a file over the size limit is refused before it is copied', async () => {
    const { device, dispatch, getState } = await launchWithLibrary([CANOPY]);
    const uncopyableFile = { uri: 'content://missing', name: 'Library.xml', size: MAX_RATINGS_FILE_SIZE + 1 };
    device.services.documentPicker.setNextPick([uncopyableFile]);
    await dispatch(previewRatingsImport());
    expect(getState().ratingsImport).toMatchObject({ failure: { reason: 'tooLarge' } });
});

test('an export imports back to the same ratings, also for tracks that titles cannot identify', async () => {
    const songs = [CANOPY, CANOPY, { title: '=Voice note', artist: null }];
    const expected: RatingValues[] = [
        { stars: 5, love: 'love' },
        { stars: 1, love: 'none' },
        { stars: 0, love: 'dislike' },
    ];
    const source = await launchWithLibrary(songs);
    source.rateTracks(...expected);
    await source.dispatch(exportRatings());

    const destination = await launchWithLibrary(songs);
    await destination.importFile(getLastSharedFile(source.device).bytes);

    expect(destination.listRatings()).toMatchObject(expected);
});

test("an export merges another device's record with the track's own", async () => {
    const { dispatch, getState, rateTracks } = await launchWithLibrary([CANOPY]);
    rateTracks({ stars: 2 });
    dispatch(editRatings([{ target: createTestTrack(CANOPY), values: { love: 'love' } }], 'sync'));
    await jest.advanceTimersByTimeAsync(SETTLE_MS);
    expect(selectExportedRatings(getState())).toMatchObject([{ stars: 2, love: 'love' }]);
});

import { createTestDevice, SETTLE_MS } from '@dev/testing/createTestDevice';
import { createTestTrack } from '@dev/testing/tracks';
import type { ListOptions } from '@/domain/browse/listOptions';
import { importedTracksStored } from '../importedTracks/slice';
import { selectAlbumList, selectArtistList, selectSongList } from './selectors';
import { listOptionsChanged } from './slice';

/** Returns the state of a library with the songs A to C and the imported file D. */
async function createState(options: Partial<ListOptions>) {
    const device = createTestDevice();
    device.services.musicLibrary.setSongs([
        {
            title: 'A',
            artist: 'Z',
            album: 'P',
            year: 2001,
            stars: 2,
            addedAt: 2000,
            playCount: 1,
            lastPlayedAt: 1000,
        },
        {
            title: 'B',
            artist: 'Y',
            album: 'Q',
            year: 2020,
            stars: 4,
            addedAt: 1000,
            playCount: 2,
            lastPlayedAt: 3000,
        },
        {
            title: 'C',
            artist: 'Z',
            album: 'P',
            year: 2001,
            stars: 5,
            addedAt: 3000,
            playCount: 9,
            lastPlayedAt: 2000,
        },
    ]);
    const store = await device.launchApp();
    store.dispatch(
        importedTracksStored([createTestTrack({ title: 'D', artist: 'X', album: 'R', addedAt: 4000 })]),
    );
    store.dispatch(listOptionsChanged(options));
    await jest.advanceTimersByTimeAsync(SETTLE_MS);
    return store.getState();
}

test.each<[Partial<ListOptions>, string]>([
    [{ songSort: 'title' }, 'ABCD'],
    [{ songSort: 'artist' }, 'DBAC'],
    [{ songSort: 'rating' }, 'CBAD'],
    [{ songSort: 'added' }, 'DCAB'],
    [{ songSort: 'lastPlayed' }, 'BCAD'],
    [{ songSort: 'playCount' }, 'CBAD'],
    [{ source: 'library' }, 'ABC'],
    [{ source: 'library', ratingFilter: 'topRated' }, 'BC'],
])('with %j the songs are %s', async (options, expectedTitles) => {
    const { items } = await selectSongList(await createState(options));

    expect(items.map((track) => track.title).join('')).toBe(expectedTitles);
});

test.each<[Partial<ListOptions>, string]>([
    [{ albumSort: 'title' }, 'PQR'],
    [{ albumSort: 'artist' }, 'RQP'],
    [{ albumSort: 'rating' }, 'QPR'],
    [{ albumSort: 'added' }, 'RPQ'],
    [{ albumSort: 'year' }, 'QPR'],
    [{ source: 'files' }, 'R'],
])('with %j the albums are %s', async (options, expectedTitles) => {
    const { items } = await selectAlbumList(await createState(options));

    expect(items.map((album) => album.title).join('')).toBe(expectedTitles);
});

test.each<[Partial<ListOptions>, string]>([
    [{ artistSort: 'name' }, 'XYZ'],
    [{ artistSort: 'rating' }, 'YZX'],
    [{ artistSort: 'songCount' }, 'ZXY'],
    [{ source: 'library' }, 'YZ'],
])('with %j the artists are %s', async (options, expectedNames) => {
    const { items } = await selectArtistList(await createState(options));

    expect(items.map((artist) => artist.name).join('')).toBe(expectedNames);
});

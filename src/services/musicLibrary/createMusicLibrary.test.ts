import fc from 'fast-check';
import { createFakeMusicLibrary, type FakeSong } from '@dev/fakes/createFakeMusicLibrary';
import type { FakePlatform } from '@dev/fakes/FakeContext';
import { PROPERTY_OPTIONS } from '@dev/testing/arbitraries';
import { createTrack } from '@/domain/tracks/track';
import type { LibrarySong, MusicLibrary } from './MusicLibrary';

function createLibrary(platform: FakePlatform, songs: FakeSong[]) {
    const musicLibrary = createFakeMusicLibrary({ platform });
    musicLibrary.setSongs(songs);
    return musicLibrary;
}

async function readAllSongs(musicLibrary: MusicLibrary): Promise<LibrarySong[]> {
    const songs: LibrarySong[] = [];
    await musicLibrary.readSongs((page) => songs.push(...page));
    return songs;
}

async function readIds(musicLibrary: MusicLibrary): Promise<string[]> {
    return (await readAllSongs(musicLibrary)).map((song) => song.id);
}

test.each<[FakePlatform, Partial<FakeSong>, Partial<LibrarySong>]>([
    ['ios', { persistentId: 'FFFFFFFFFFFFFFFE' }, { libraryPersistentId: 'FFFFFFFFFFFFFFFE' }],
    ['ios', { catalogId: '0' }, { catalogId: null }],
    ['ios', { url: null, catalogId: '1440' }, { fileUri: null, catalogId: '1440' }],
    ['ios', { title: '', album: '', year: 0 }, { title: 'Untitled', album: null, year: null }],
    ['ios', { trackNumber: 1001 }, { discNumber: null, trackNumber: 1001 }],
    ['android', { artist: '<unknown>' }, { artist: null }],
    ['android', { trackNumber: 2007 }, { discNumber: 2, trackNumber: 7 }],
    ['android', { fileExtension: 'MIDI' }, { source: 'midi', format: 'mid' }],
    ['android', { fileExtension: 'ogg' }, { source: 'library', format: null }],
])('on %s, a song with %j becomes %j', async (platform, fields, expected) => {
    const songs = await readAllSongs(createLibrary(platform, [{ title: 'Canopy', ...fields }]));

    expect(songs).toMatchObject([expected]);
});

test.each(['ios', 'android'] as const)('on %s, only a song with lyrics has lyrics', async (platform) => {
    const musicLibrary = createLibrary(platform, [
        { title: 'Canopy', lyrics: '[00:01.00]Rain' },
        { title: 'Lichen' },
    ]);
    const tracks = (await readAllSongs(musicLibrary)).map(createTrack);

    const lyrics = await Promise.all(tracks.map(musicLibrary.readLyrics));

    expect(lyrics).toEqual([{ synced: true, lines: [{ timeMs: 1000, text: 'Rain' }] }, null]);
});

describe('Android track ids', () => {
    /** Few distinct values, so that most libraries have copies of a song. */
    const songsArbitrary = fc.array(
        fc.record({
            title: fc.constantFrom('Canopy', 'canopy', 'Lichen'),
            album: fc.constantFrom('Moss', null),
        }),
    );

    test('are unique, also among copies', () =>
        fc.assert(
            fc.asyncProperty(songsArbitrary, async (songs) => {
                expect(new Set(await readIds(createLibrary('android', songs))).size).toBe(songs.length);
            }),
            PROPERTY_OPTIONS,
        ));

    test('stay when another song is added and every media id changes', () =>
        fc.assert(
            fc.asyncProperty(songsArbitrary, async (songs) => {
                const musicLibrary = createLibrary('android', songs);
                const expected = await readIds(musicLibrary);

                musicLibrary.setSongs([{ title: 'Canopy', album: 'Best Of' }, ...songs]);
                musicLibrary.reassignMediaIds();

                expect((await readIds(musicLibrary)).slice(1)).toEqual(expected);
            }),
            PROPERTY_OPTIONS,
        ));
});

test('a scan whose query is closed early fails instead of reporting fewer songs', async () => {
    const musicLibrary = createLibrary('ios', Array(10_000).fill({ title: 'Canopy' }));

    // The two scans share one native query, which the first closes before the last page of the second.
    const [, secondScan] = await Promise.allSettled([readAllSongs(musicLibrary), readAllSongs(musicLibrary)]);

    expect(secondScan).toMatchObject({ reason: { message: expect.stringContaining('has only 0 songs') } });
});

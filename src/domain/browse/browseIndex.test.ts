import { createTestTrack } from '@dev/testing/tracks';
import type { TrackInput } from '../tracks/track';
import { buildBrowseIndex } from './browseIndex';

const buildIndex = (tracks: Partial<TrackInput>[]) => buildBrowseIndex(tracks.map(createTestTrack));

test('a compilation is one album under its album artist', async () => {
    const { albums } = await buildIndex([
        { title: 'One', artist: 'Fern Radio', albumArtist: 'Various Artists', album: 'Sampler' },
        { title: 'Two', artist: 'North Ferry', albumArtist: 'Various Artists', album: 'Sampler' },
    ]);

    expect(albums.items).toMatchObject([{ title: 'Sampler', artist: 'Various Artists' }]);
});

test('albums of the same title by different artists stay apart', async () => {
    const { albums } = await buildIndex([
        { title: 'One', artist: 'Fern Radio', album: 'Live' },
        { title: 'Two', artist: 'North Ferry', album: 'Live' },
    ]);

    expect(albums.items.map((album) => album.artist)).toEqual(['Fern Radio', 'North Ferry']);
});

test('an album sorts by disc, then by track number, with unnumbered tracks last', async () => {
    const { albums } = await buildIndex([
        { title: 'A', discNumber: 2, trackNumber: 1 },
        { title: 'B', discNumber: 1 },
        { title: 'C', discNumber: 1, trackNumber: 10 },
        { title: 'D', trackNumber: 2 },
    ]);

    expect(albums.items[0]?.tracks.map((track) => track.title)).toEqual(['D', 'C', 'B', 'A']);
});

test('spellings that differ in case or accents are one artist', async () => {
    const { artists } = await buildIndex([
        { title: 'One', artist: 'Señal' },
        { title: 'Two', artist: 'SENAL' },
    ]);

    expect(artists.items).toHaveLength(1);
});

test('artists sort without a leading "The"', async () => {
    const { artists } = await buildIndex([
        { title: 'One', artist: 'Quarry' },
        { title: 'Two', artist: 'The Paper Kilns' },
    ]);

    expect(artists.items.map((artist) => artist.name)).toEqual(['The Paper Kilns', 'Quarry']);
});

test('an artist whose tracks span several chunks keeps them all', async () => {
    const { artists } = await buildIndex(
        Array.from({ length: 4500 }, (_, index) => ({ title: `Song ${index}` })),
    );

    expect(artists.items.map((artist) => artist.tracks.length)).toEqual([4500]);
});

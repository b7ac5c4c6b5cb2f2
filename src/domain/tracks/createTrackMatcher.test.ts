import { createTestTrack } from '@dev/testing/tracks';
import { createTrackMatcher, findMatchingTrack, type TrackQuery } from './createTrackMatcher';
import { renameTrack, type Track } from './track';

const query = { title: 'Échappée', artist: 'Velvet Summit' };
const studioTrack = createTestTrack({
    ...query,
    libraryPersistentId: '1',
    album: 'Thin Air',
    catalogId: '77',
});
const liveTrack = createTestTrack({ ...query, libraryPersistentId: '2', album: 'Live' });

async function matchThroughIndex(tracks: Track[], trackQuery: TrackQuery): Promise<Track | null> {
    return (await createTrackMatcher(tracks))(trackQuery);
}

describe.each([
    ['createTrackMatcher', matchThroughIndex],
    ['findMatchingTrack', findMatchingTrack],
])('%s', (_name, matchTrack) => {
    test('the catalog id matches whatever the title is', async () => {
        expect(await matchTrack([studioTrack], { title: 'Other', artist: null, catalogId: '77' })).toBe(
            studioTrack,
        );
    });

    test('title and artist match without case and accents', async () => {
        expect(await matchTrack([studioTrack], { title: 'ECHAPPEE ', artist: 'velvet summit' })).toBe(
            studioTrack,
        );
    });

    test('durations 2 seconds apart match', async () => {
        expect(await matchTrack([studioTrack], { ...query, durationMs: 182_000 })).toBe(studioTrack);
    });

    test('durations more than 2 seconds apart do not match', async () => {
        expect(await matchTrack([studioTrack], { ...query, durationMs: 182_001 })).toBeNull();
    });

    test('a title without an artist does not match', async () => {
        const track = createTestTrack({ title: 'Track 1', artist: null });

        expect(await matchTrack([track], { title: 'Track 1', artist: null })).toBeNull();
    });

    test('the album breaks a tie', async () => {
        expect(await matchTrack([studioTrack, liveTrack], { ...query, album: 'live' })).toBe(liveTrack);
    });

    test('an ambiguous query matches nothing', async () => {
        expect(await matchTrack([studioTrack, liveTrack], query)).toBeNull();
    });

    test('a renamed file matches by its original title', async () => {
        const renamedTrack = renameTrack(studioTrack, 'My favorite');

        expect(await matchTrack([renamedTrack], query)).toBe(renamedTrack);
    });
});

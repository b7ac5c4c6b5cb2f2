import { createTestTrack } from '@dev/testing/tracks';
import { createTrackMatcher } from './createTrackMatcher';
import { renameTrack } from './track';

const query = { title: 'Échappée', artist: 'Velvet Summit' };
const studioTrack = createTestTrack({
    ...query,
    libraryPersistentId: '1',
    album: 'Thin Air',
    catalogId: '77',
});
const liveTrack = createTestTrack({ ...query, libraryPersistentId: '2', album: 'Live' });

test('the catalog id matches whatever the title is', () => {
    expect(createTrackMatcher([studioTrack])({ title: 'Other', artist: null, catalogId: '77' })).toBe(
        studioTrack,
    );
});

test('title and artist match without case and accents', () => {
    expect(createTrackMatcher([studioTrack])({ title: 'ECHAPPEE ', artist: 'velvet summit' })).toBe(
        studioTrack,
    );
});

test('durations 2 seconds apart match', () => {
    expect(createTrackMatcher([studioTrack])({ ...query, durationMs: 182_000 })).toBe(studioTrack);
});

test('durations more than 2 seconds apart do not match', () => {
    expect(createTrackMatcher([studioTrack])({ ...query, durationMs: 182_001 })).toBeNull();
});

test('a title without an artist does not match', () => {
    const track = createTestTrack({ title: 'Track 1', artist: null });

    expect(createTrackMatcher([track])({ title: 'Track 1', artist: null })).toBeNull();
});

test('the album breaks a tie', () => {
    expect(createTrackMatcher([studioTrack, liveTrack])({ ...query, album: 'live' })).toBe(liveTrack);
});

test('an ambiguous query matches nothing', () => {
    expect(createTrackMatcher([studioTrack, liveTrack])(query)).toBeNull();
});

test('a renamed file matches by its original title', () => {
    const renamedTrack = renameTrack(studioTrack, 'My favorite');

    expect(createTrackMatcher([renamedTrack])(query)).toBe(renamedTrack);
});

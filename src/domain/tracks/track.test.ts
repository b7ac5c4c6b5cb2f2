import { createTestTrack } from '@dev/testing/tracks';
import { computeFileKey, renameTrack } from './track';

test('the file key is the lower-case title, artist and rounded seconds', () => {
    expect(computeFileKey('Moss Code', 'Fern Radio', 191_600)).toBe('moss code|fern radio|192');
});

test('the file key is the same for composed and decomposed accents', () => {
    expect(computeFileKey('Cafe\u0301', null, 1000)).toBe(computeFileKey('Caf\u00e9', null, 1000));
});

test('a track with a persistent id is rated under that id', () => {
    expect(createTestTrack({ libraryPersistentId: '00A1' }).ratingKey).toBe('00A1');
});

test('renaming keeps the rating key', () => {
    const track = createTestTrack({ title: 'Take 1' });

    expect(renameTrack(track, 'Final').ratingKey).toBe(track.ratingKey);
});

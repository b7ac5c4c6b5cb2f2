import { createTestTrack } from '@dev/testing/tracks';
import { UNRATED, type RatingValues } from '../ratings/rating';
import { rankTracks } from './rankTracks';

async function rankTitles(titles: string[], ratingsByTitle: Record<string, Partial<RatingValues>> = {}) {
    const tracks = titles.map((title) => ({ ...createTestTrack({ title }), ratingKey: title }));
    const rankedTracks = await rankTracks(tracks, (title) => ({ ...UNRATED, ...ratingsByTitle[title] }), 0);
    return rankedTracks.map(({ item }) => item.title);
}

test('orders by stars, then by love', async () => {
    const titles = await rankTitles(['a', 'b', 'c', 'd'], {
        b: { stars: 4 },
        c: { stars: 4, love: 'love' },
        d: { stars: 5 },
    });

    expect(titles).toEqual(['d', 'c', 'b', 'a']);
});

test('keeps the given order for equal ratings', async () => {
    expect(await rankTitles(['b', 'c', 'a'])).toEqual(['b', 'c', 'a']);
});

test('lists a repeated track once', async () => {
    expect(await rankTitles(['a', 'b', 'a'])).toEqual(['a', 'b']);
});

test('ends an overlong title with an ellipsis after a whole character', async () => {
    expect(await rankTitles(['🎵'.repeat(300)])).toEqual([`${'🎵'.repeat(249)}…`]);
});

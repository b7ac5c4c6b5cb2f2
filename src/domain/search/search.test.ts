import { createTestTrack } from '@dev/testing/tracks';
import { listWords, searchItems } from './search';

const TRACKS = [
    { title: 'Canopy', artist: 'Fern Radio', album: 'Understory' },
    { title: 'Lichen (Live)', artist: 'Fern Radio', album: 'Understory' },
    { title: 'Échappée', artist: 'Velvet Summit', album: 'Thin Air' },
    { title: 'Don’t Wait', artist: 'Harbor Lights', album: 'Low Sun' },
    { title: 'Nights', artist: 'AC/DC', album: 'Canopus' },
    { title: 'ネオンの雨', artist: '月見バス', album: '夜の地図' },
].map(createTestTrack);

function searchTracks(query: string, tracks = TRACKS) {
    const { items, correctedQuery } = searchItems(tracks, query, listWords(TRACKS));
    return { titles: items.map((track) => track.title), correctedQuery };
}

test.each([
    ['ignores case', 'CANOPY', 'Canopy'],
    ['ignores accents', 'echappee', 'Échappée'],
    ['matches words across title, artist and album in any order', 'understory lichen fern', 'Lichen (Live)'],
    ['matches part of a word', 'velv', 'Échappée'],
    ['matches a straight apostrophe to a curly one', "don't", 'Don’t Wait'],
    ['treats punctuation as text', '(live', 'Lichen (Live)'],
    ['matches inside text without spaces', '雨', 'ネオンの雨'],
])('a search %s', (_behavior, query, expectedTitle) => {
    expect(searchTracks(query)).toEqual({ titles: [expectedTitle], correctedQuery: null });
});

test('a blank query returns the list itself', () => {
    expect(searchItems(TRACKS, '  ', []).items).toBe(TRACKS);
});

test.each([
    ['a wrong letter', 'licken', 'lichen'],
    ['a missing letter', 'undrstory', 'understory'],
    ['an extra letter', 'harbour', 'harbor'],
    ['swapped letters', 'canpoy', 'canopy'],
    ['swapped letters in a short word', 'fren', 'fern'],
    ['a missing apostrophe', 'dont wait', "don't wait"],
    ['two words', 'velvit sumit', 'velvet summit'],
    ['a word beside one with punctuation', 'ac/dc nigths', 'ac dc nights'],
    ['wrong punctuation', 'ac-dc', 'ac dc'],
])('a search corrects %s', (_typo, query, expectedQuery) => {
    expect(searchTracks(query).correctedQuery).toBe(expectedQuery);
});

test('of two equally close words, the correction is the one that fits the other words', () => {
    expect(searchTracks('canopus mights').titles).toEqual(['Nights']);
});

test('a query unlike any word finds nothing', () => {
    expect(searchTracks('xylophone')).toEqual({ titles: [], correctedQuery: null });
});

test('a word that a filter hides is not treated as a typo', () => {
    expect(searchTracks('canopy', TRACKS.slice(1)).titles).toEqual([]);
});

import { COVER_URLS } from './covers';

export interface DemoAlbum {
    album: string;
    artist: string;
    genre: string;
    year: number;
    artworkUrl?: string;
    titles: string[];
}

/** Invented music. The last two albums test non-Latin text, long titles and missing artwork. */
export const DEMO_ALBUMS: DemoAlbum[] = [
    {
        album: 'Low Sun',
        artist: 'Harbor Lights',
        genre: 'Dream Pop',
        year: 2024,
        artworkUrl: COVER_URLS.sunset,
        titles: ['Afterglow Avenue', 'Last Ferry Home', 'Salt on the Glass', 'Pier Nine', 'Slow Burn July'],
    },
    {
        album: 'Understory',
        artist: 'Fern Radio',
        genre: 'Ambient',
        year: 2023,
        artworkUrl: COVER_URLS.rings,
        titles: ['All the Small Hours', 'Canopy', 'Autumn Static', 'Moss Code', 'Root Signal', 'Lichen'],
    },
    {
        album: 'Doorways',
        artist: 'The Paper Kilns',
        genre: 'Indie Rock',
        year: 2021,
        artworkUrl: COVER_URLS.arch,
        titles: ['Amber Arcade', 'Terracotta', 'Knock Twice', 'Hallway Light', 'Glaze'],
    },
    {
        album: 'Crossing',
        artist: 'North Ferry',
        genre: 'Folk',
        year: 2025,
        artworkUrl: COVER_URLS.waves,
        titles: ['Another Tide', 'Back Roads', 'Undertow', 'Winter Timetable', 'Foghorn Waltz'],
    },
    {
        album: 'Thin Air',
        artist: 'Velvet Summit',
        genre: 'Synth Pop',
        year: 2022,
        artworkUrl: COVER_URLS.peaks,
        titles: ['Apricot Sky', 'Switchback', 'Échappée', 'Violet Hour', 'Ice Cream at Altitude'],
    },
    {
        album: 'Halftone',
        artist: 'Dot Matrix Choir',
        genre: 'Electronic',
        year: 2026,
        artworkUrl: COVER_URLS.dots,
        titles: ['Arithmetic', 'Carriage Return', '9 Pins', 'Out of Paper', 'Dither'],
    },
    {
        album: '夜の地図',
        artist: '月見バス',
        genre: 'City Pop',
        year: 2020,
        artworkUrl: COVER_URLS.moon,
        titles: ['真夜中の交差点', 'ネオンの雨', 'Ночной трамвай'],
    },
    {
        album: 'Live at the Old Municipal Swimming Baths (Remastered Edition)',
        artist: 'The Extraordinarily Punctual Wednesday Evening Orchestra',
        genre: 'Classical',
        year: 2019,
        titles: [
            'Nocturne for a Lighthouse Keeper Who Has Misplaced His Reading Glasses, Op. 12',
            'Quiet Encore',
        ],
    },
];

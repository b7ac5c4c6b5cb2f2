import type { FakeSong } from '../fakes/createFakeMusicLibrary';
import { createRandom, type Random } from './createRandom';

const ONSETS = 'b br c ch d f fl g gr h j k l m n p qu r s sh st t tr v w y z'.split(' ').concat('');
const VOWELS = 'a a e e i i o o u ay ee ou a e o é'.split(' ');
const ENDINGS = 'ber da den ght la lin ll low mer n nd nt ra ry sk ss ter tion ver x'.split(' ');
const GENRES = ['Ambient', 'Classical', 'Electronic', 'Folk', 'Hip-Hop', 'Jazz', 'Pop', 'Rock', 'Soul'];
const TRACKS_PER_ALBUM = 12;
const ALBUMS_PER_ARTIST = 3;
const FIVE_YEARS_MS = 5 * 365 * 86_400_000;

function generateName(random: Random, maxWordCount: number): string {
    const words = Array.from({ length: random.nextInteger(1, maxWordCount) }, () => {
        const word = random.pickItem(ONSETS) + random.pickItem(VOWELS) + random.pickItem(ENDINGS);
        return word.charAt(0).toUpperCase() + word.slice(1);
    });
    return words.join(' ');
}

/** Generates a library of invented words. The same `seed` gives the same names and durations. */
export function generateSongs(songCount: number, seed: number) {
    const random = createRandom(seed);
    const nowMs = Date.now();
    let artist = '';
    let album = '';
    let genre = '';

    return Array.from({ length: songCount }, (_, index) => {
        if (index % (TRACKS_PER_ALBUM * ALBUMS_PER_ARTIST) === 0) {
            artist = generateName(random, 3);
            genre = random.pickItem(GENRES);
        }
        if (index % TRACKS_PER_ALBUM === 0) {
            album = generateName(random, 3);
        }
        const playCount = Math.max(0, random.nextInteger(-10, 30));
        return {
            title: generateName(random, 4),
            artist,
            album,
            genre,
            playCount,
            trackNumber: (index % TRACKS_PER_ALBUM) + 1,
            durationMs: random.nextInteger(90_000, 360_000),
            addedAt: nowMs - random.nextInteger(0, FIVE_YEARS_MS),
            lastPlayedAt: playCount > 0 ? nowMs - random.nextInteger(0, FIVE_YEARS_MS) : undefined,
        } satisfies FakeSong;
    });
}

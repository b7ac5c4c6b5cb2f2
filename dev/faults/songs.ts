import { concatenateBytes } from '@/domain/files/concatenateBytes';
import type { FakeSong } from '../fakes/createFakeMusicLibrary';
import type { FakePlatform } from '../fakes/FakeContext';
import { readFixture } from '../testing/fixtures';

const FIXTURE_FILES = ['no_tags.mp3', 'popm_204.mp3', 'popm_wmp_64.mp3', 'large_cover.mp3'].map((name) => ({
    name,
    bytes: readFixture('audio', name),
}));

/** The last file differs from the first by one byte, so their tracks share a rating. */
export const AUDIO_FILES = [
    ...FIXTURE_FILES,
    {
        name: 'no_tags.mp3',
        bytes: concatenateBytes([readFixture('audio', 'no_tags.mp3'), new Uint8Array(1)]),
    },
];

/** The stars in the files' tags and in the library, by title. */
export const INITIAL_STARS = { 'Even Steps': 4, 'Two Pegs': 2, Lichen: 3 };

/** On Android, "Two Pegs" shares its rating with the file popm_wmp_64.mp3. */
export const LIBRARY_SONGS: Record<FakePlatform, FakeSong[]> = {
    ios: [{ title: 'Canopy' }, { title: 'Lichen', stars: INITIAL_STARS.Lichen }],
    android: [{ title: 'Canopy' }, { title: 'Two Pegs', artist: 'The Velm Orchard', durationMs: 2000 }],
};

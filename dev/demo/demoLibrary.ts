import { hashText } from '@/domain/text/hashText';
import type { FakePlaylist, FakeSong } from '../fakes/createFakeMusicLibrary';
import { DEMO_ALBUMS } from './demoAlbums';

const DAY_MS = 86_400_000;
const STREAMING_ONLY_TITLE = 'Winter Timetable';

const AFTERGLOW_AVENUE_LINES = [
    'Streetlights hum a borrowed tune',
    'We left the map at home',
    'And every window holds the sun a minute more',
    'So take the long way down',
    'Past the ferries, past the pier',
    'Until the color goes',
    'The gulls have packed the day away',
    'The tide forgets our names',
    'And all the rooftops wear the gold they cannot keep',
    'So take the long way down',
    'There is nowhere we are due',
    'On Afterglow Avenue',
];

/** One line every five seconds. */
const AFTERGLOW_AVENUE_LRC = AFTERGLOW_AVENUE_LINES.map(
    (text, index) => `[00:${String(index * 5 + 2).padStart(2, '0')}.00]${text}`,
).join('\n');

/** Returns the address at which the dev server synthesizes the music of a demo song. */
export function getDemoAudioUrl(title: string, durationMs: number): string {
    return `/demo-audio/${hashText(title) % 1000}-${Math.round(durationMs / 1000)}.wav`;
}

export function createDemoSongs(): FakeSong[] {
    return DEMO_ALBUMS.flatMap(({ titles, ...albumFields }, albumIndex) =>
        titles.map((title, titleIndex) => {
            const hash = hashText(title);
            const durationMs = (150 + (hash % 130)) * 1000;
            const playCount = hash % 13;
            return {
                ...albumFields,
                title,
                durationMs,
                playCount,
                trackNumber: titleIndex + 1,
                addedAt: Date.now() - albumIndex * 45 * DAY_MS,
                lastPlayedAt: playCount > 0 ? Date.now() - (hash % 300) * DAY_MS : undefined,
                url: title === STREAMING_ONLY_TITLE ? null : getDemoAudioUrl(title, durationMs),
                lyrics: title === 'Afterglow Avenue' ? AFTERGLOW_AVENUE_LRC : undefined,
            };
        }),
    );
}

export const DEMO_PLAYLISTS: FakePlaylist[] = [
    { name: 'Slow Mornings', songIndexes: [5, 21, 16, 6, 1, 10, 24] },
    { name: 'Night Drive', songIndexes: [31, 0, 26, 11, 32, 22] },
];

import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { splitIntoChunks } from '@/domain/collections/arrays';
import { MAX_STARS, type Love } from '@/domain/ratings/rating';
import { createTrack } from '@/domain/tracks/track';
import { joinDetails } from '@/i18n/format';
import type { DesktopLibrary, DesktopTrack, LibraryFailure, TrackChange } from './DesktopLibrary';
import { READ_TRACKS_SCRIPT, WRITE_RATINGS_SCRIPT } from './musicScripts';

const RATING_PER_STAR = 100 / MAX_STARS;
const UPDATES_PER_CALL = 200;

/** Runs a script with `args` as its `argv`, and resolves with what it returns. */
export type RunScript = (script: string, args: string[]) => Promise<string>;

/** The properties of a track in Music's scripting dictionary. */
export interface MusicTrack {
    persistentID: string;
    name: string;
    artist: string;
    album: string;
    /** In seconds. A stream has none. */
    duration: number | null;
    /** From 0 to 100. */
    rating: number;
    /** A `computed` rating is inherited from the album. */
    ratingKind: 'user' | 'computed';
    favorited: boolean;
    disliked: boolean;
}

interface MusicUpdate {
    persistentID: string;
    rating?: number;
    love?: Love;
}

async function runOsascript(script: string, args: string[]): Promise<string> {
    if (process.platform !== 'darwin') {
        throw new Error('--music works on macOS only. Use --files on this computer.');
    }
    try {
        const { stdout } = await promisify(execFile)(
            'osascript',
            ['-l', 'JavaScript', '-e', script, ...args],
            { maxBuffer: Infinity },
        );
        return stdout;
    } catch (error) {
        const { stderr = '' } = error as { stderr?: string };
        throw new Error(
            `Can't control Music. Allow it in System Settings > Privacy & Security > Automation. ${stderr.trim()}`,
        );
    }
}

function getLove({ favorited, disliked }: MusicTrack): Love {
    if (favorited) {
        return 'love';
    }
    return disliked ? 'dislike' : 'none';
}

function convertTrack(musicTrack: MusicTrack): DesktopTrack {
    const { persistentID, name, artist, album, duration, rating, ratingKind } = musicTrack;
    const track = createTrack({
        id: persistentID,
        libraryPersistentId: persistentID,
        source: 'library',
        title: name,
        artist: artist || null,
        album: album || null,
        durationMs: Math.round((duration ?? 0) * 1000),
        addedAt: 0,
    });
    const stars = ratingKind === 'computed' ? 0 : Math.round(rating / RATING_PER_STAR);
    return { ...track, label: joinDetails(name, artist), values: { stars, love: getLove(musicTrack) } };
}

function createUpdate({ track, values: { stars, love } }: TrackChange): MusicUpdate {
    return {
        persistentID: track.id,
        rating: stars === undefined ? undefined : stars * RATING_PER_STAR,
        love,
    };
}

/** The library of the Music app on macOS. */
export function createMusicAppLibrary(runScript: RunScript = runOsascript): DesktopLibrary {
    return {
        fields: ['stars', 'love'],
        async readTracks(onProgress) {
            onProgress(0);
            const musicTracks: MusicTrack[] = JSON.parse(await runScript(READ_TRACKS_SCRIPT, []));
            return { tracks: musicTracks.map(convertTrack), failures: [] };
        },
        async writeChanges(changes, onProgress) {
            const errorsById: Record<string, string> = {};
            const chunks = splitIntoChunks(changes.map(createUpdate), UPDATES_PER_CALL);
            for (const [chunkIndex, updates] of chunks.entries()) {
                onProgress(chunkIndex / chunks.length);
                Object.assign(
                    errorsById,
                    JSON.parse(await runScript(WRITE_RATINGS_SCRIPT, [JSON.stringify(updates)])),
                );
            }
            return changes.flatMap(({ track: { id, label } }): LibraryFailure[] => {
                const message = errorsById[id];
                return message === undefined ? [] : [{ id, label, message }];
            });
        },
    };
}

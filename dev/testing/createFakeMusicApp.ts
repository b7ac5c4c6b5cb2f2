import { runInNewContext } from 'node:vm';
import type { MusicTrack, RunScript } from '../../desktop/libraries/createMusicAppLibrary';

/**
 * Runs the desktop command's scripts against a stand-in for Music's scripting dictionary, which changes
 * `tracks` in place. `favoriteProperty` is `favorited` from macOS 14, and `loved` before.
 */
export function createFakeMusicApp(tracks: MusicTrack[], favoriteProperty = 'favorited'): RunScript {
    function resolveProperty(name: string | symbol): keyof MusicTrack {
        if (name === favoriteProperty) {
            return 'favorited';
        }
        if (name === 'favorited' || name === 'loved') {
            throw new Error('A descriptor type mismatch occurred. (-10001)');
        }
        return name as keyof MusicTrack;
    }

    function createSpecifier(track: MusicTrack): MusicTrack {
        return new Proxy(track, {
            set: (target, name, value) => Reflect.set(target, resolveProperty(name), value),
        });
    }

    function createTrackCollection(): object {
        const collection = {
            length: tracks.length,
            whose: (filter: Pick<MusicTrack, 'persistentID'>) => () =>
                tracks
                    .filter(({ persistentID }) => persistentID === filter.persistentID)
                    .map(createSpecifier),
        };
        return new Proxy(collection, {
            get: (target, name) =>
                Reflect.get(target, name) ?? (() => tracks.map((track) => track[resolveProperty(name)])),
        });
    }

    const Application = () => ({ libraryPlaylists: [{ tracks: createTrackCollection() }] });
    return async (script, argv) => runInNewContext(`${script}\nrun(argv)`, { Application, argv });
}

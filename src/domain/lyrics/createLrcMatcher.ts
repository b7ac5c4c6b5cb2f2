import { groupItems } from '../collections/arrays';
import { getBaseName } from '../files/fileNames';
import { ImportRefusedError } from '../files/importRefusal';
import type { ImportedTrack } from '../files/importedTrack';

/** Returns the tracks that an .lrc file belongs to. Throws `ImportRefusedError` if that is unclear. */
export type MatchLrcFile = (lrcFileName: string) => ImportedTrack[];

/** Some programs name the lyrics of `Song.mp3` `Song.mp3.lrc`. */
const AUDIO_EXTENSION = /\.(mp3|aac|m4a|wav|flac|midi?)$/;

function getPairingKey(fileName = ''): string {
    return getBaseName(fileName).toLowerCase().replace(AUDIO_EXTENSION, '');
}

/** Pairs by base name. The tracks that were picked together with the .lrc file come first. */
export function createLrcMatcher(
    pickedTracks: readonly ImportedTrack[],
    allTracks: readonly ImportedTrack[],
): MatchLrcFile {
    const pickedTracksByKey = groupItems(pickedTracks, (track) => getPairingKey(track.fileName));
    const allTracksByKey = groupItems(allTracks, (track) => getPairingKey(track.fileName));

    return (lrcFileName) => {
        const key = getPairingKey(lrcFileName);
        const tracks = pickedTracksByKey.get(key) ?? allTracksByKey.get(key);
        if (!tracks) {
            throw new ImportRefusedError('lrcUnmatched');
        }
        // One song in two formats is no conflict, but "01.mp3" of two albums is.
        if (new Set(tracks.map((track) => `${track.foldedTitle}|${track.foldedArtist}`)).size > 1) {
            throw new ImportRefusedError('lrcAmbiguous');
        }
        return tracks;
    };
}

import { useCallback, useState } from 'react';
import type { Track } from '@/domain/tracks/track';

export interface TrackSelection {
    /** The selected tracks by id, or `null` outside selection mode. */
    selectedTracks: ReadonlyMap<string, Track> | null;
    /** Enters selection mode with exactly `tracks` selected. */
    selectTracks: (tracks: readonly Track[]) => void;
    /** Also enters selection mode. Its identity is stable. */
    toggleTrack: (track: Track) => void;
    endSelection: () => void;
}

export function useTrackSelection(): TrackSelection {
    const [selectedTracks, setSelectedTracks] = useState<TrackSelection['selectedTracks']>(null);

    const toggleTrack = useCallback((track: Track) => {
        setSelectedTracks((current) => {
            const updated = new Map(current);
            return updated.delete(track.id) ? updated : updated.set(track.id, track);
        });
    }, []);
    const endSelection = useCallback(() => setSelectedTracks(null), []);

    return {
        selectedTracks,
        selectTracks: (tracks) => setSelectedTracks(new Map(tracks.map((track) => [track.id, track]))),
        toggleTrack,
        endSelection,
    };
}

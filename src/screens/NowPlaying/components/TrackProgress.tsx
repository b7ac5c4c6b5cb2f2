import { SeekBar } from '@/components/player/SeekBar';
import type { Track } from '@/domain/tracks/track';

export function TrackProgress({ track }: { track: Track }) {
    return <SeekBar durationMs={track.durationMs} />;
}

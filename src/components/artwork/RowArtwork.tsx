import { useSafeAreaFrame } from 'react-native-safe-area-context';
import type { Track } from '@/domain/tracks/track';
import { useHasLargeText } from '../screen/useHasLargeText';
import { Artwork } from './Artwork';

const MIN_SCREEN_WIDTH = 360;

/** The artwork of a row with stars. On a narrow screen, or with large text, it yields its space to the title. */
export function RowArtwork({ track, size }: { track: Track; size?: number }) {
    const { width } = useSafeAreaFrame();
    const hasLargeText = useHasLargeText();
    return width >= MIN_SCREEN_WIDTH && !hasLargeText && <Artwork track={track} size={size} />;
}

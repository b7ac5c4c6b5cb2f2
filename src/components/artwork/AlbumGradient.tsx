import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { hashText } from '@/domain/text/hashText';
import type { ArtworkTrack } from './useArtworkUrl';

/** Fills its parent with colors derived from the album name, for a track without artwork. */
export function AlbumGradient({ track }: { track: Pick<ArtworkTrack, 'album' | 'title'> }) {
    const gradientId = useId();
    const hue = hashText(track.album ?? track.title) % 360;
    return (
        <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
            <Defs>
                <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
                    <Stop offset="0" stopColor={`hsl(${hue}, 62%, 58%)`} />
                    <Stop offset="1" stopColor={`hsl(${(hue + 48) % 360}, 58%, 32%)`} />
                </LinearGradient>
            </Defs>
            <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
    );
}

import { useId } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import { AlbumGradient } from './AlbumGradient';
import { useArtworkUrl, type ArtworkTrack } from './useArtworkUrl';

/** How much the page color covers the glow, from its center (offset 0) to its edge (offset 1). */
const FADE_STOPS = [
    { offset: 0.3, opacity: 0 },
    { offset: 0.55, opacity: 0.42 },
    { offset: 0.72, opacity: 0.78 },
    { offset: 0.86, opacity: 0.95 },
    { offset: 0.97, opacity: 1 },
];

const Colors = styled.View`
    flex: 1;
    margin: 2px;
    overflow: hidden;
    opacity: 0.55;
`;

/** Blurred artwork that fades into the page. `style` gives its absolute position and size. */
export function ArtworkGlow({ track, style }: { track: ArtworkTrack; style: StyleProp<ViewStyle> }) {
    const { colors } = useTheme();
    const gradientId = useId();
    const url = useArtworkUrl(track, 'thumbnail');

    return (
        <View aria-hidden style={[{ position: 'absolute', pointerEvents: 'none' }, style]}>
            <Colors>
                {url === null && <AlbumGradient track={track} />}
                {typeof url === 'string' && (
                    <Image source={{ uri: url }} blurRadius={48} style={StyleSheet.absoluteFill} />
                )}
            </Colors>
            <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
                <Defs>
                    <RadialGradient id={gradientId}>
                        {FADE_STOPS.map(({ offset, opacity }) => (
                            <Stop
                                key={offset}
                                offset={offset}
                                stopColor={colors.background}
                                stopOpacity={opacity}
                            />
                        ))}
                    </RadialGradient>
                </Defs>
                <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
            </Svg>
        </View>
    );
}

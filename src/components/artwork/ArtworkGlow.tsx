import { useId } from 'react';
import { Image, StyleSheet, View, type FlexStyle } from 'react-native';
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
`;

interface ArtworkGlowProps {
    track: ArtworkTrack;
    /** The absolute position and size. */
    bounds: FlexStyle;
    /** Applies to the artwork only: Android applies a parent's opacity to each child, which exposes the edges. */
    opacity?: number;
}

/** Blurred artwork that fades into the page. */
export function ArtworkGlow({ track, bounds, opacity = 0.55 }: ArtworkGlowProps) {
    const { colors } = useTheme();
    const gradientId = useId();
    const url = useArtworkUrl(track, 'thumbnail');

    return (
        <View aria-hidden style={[{ position: 'absolute', pointerEvents: 'none' }, bounds]}>
            <Colors style={{ opacity }}>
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

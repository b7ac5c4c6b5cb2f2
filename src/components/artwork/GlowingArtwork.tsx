import { useState, type PropsWithChildren } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import styled from 'styled-components/native';
import { radii } from '@/theme';
import { Artwork, THUMBNAIL_SIZE } from './Artwork';
import { ArtworkGlow } from './ArtworkGlow';
import type { ArtworkTrack } from './useArtworkUrl';

/** How far the glow extends on each side, as a share of the artwork's size. */
const GLOW_SPREAD = 0.5;
const ARTWORK_SHADOW = { boxShadow: '0 14px 36px rgba(0, 0, 0, 0.2)' };

/** The negative z-index keeps the glow behind the neighboring views. */
const Container = styled.View`
    z-index: -1;
    align-self: center;
`;

const Shadow = styled.View`
    border-radius: ${radii.artwork}px;
`;

const AvailableSpace = styled.View`
    z-index: -1;
    flex: 1;
    justify-content: center;
`;

/** `children` replace the artwork of `track`, which then only colors the glow. */
export function GlowingArtwork({
    track,
    size,
    children,
}: PropsWithChildren<{ track: ArtworkTrack; size: number }>) {
    const inset = -size * GLOW_SPREAD;
    return (
        <Container>
            <ArtworkGlow track={track} bounds={{ top: inset, right: inset, bottom: inset, left: inset }} />
            <Shadow style={ARTWORK_SHADOW}>{children ?? <Artwork track={track} size={size} />}</Shadow>
        </Container>
    );
}

/** The largest `GlowingArtwork` that fits the space which its siblings leave. */
export function FittedArtwork({ track }: { track: ArtworkTrack }) {
    const [size, setSize] = useState(0);

    function measureSpace({ nativeEvent: { layout } }: LayoutChangeEvent) {
        setSize(Math.floor(Math.min(layout.width, layout.height)));
    }

    return (
        <AvailableSpace onLayout={measureSpace}>
            {size >= THUMBNAIL_SIZE && <GlowingArtwork track={track} size={size} />}
        </AvailableSpace>
    );
}

import Music from 'lucide-react-native/icons/music';
import Piano from 'lucide-react-native/icons/piano';
import { useState } from 'react';
import { Image, StyleSheet, View, type ViewStyle } from 'react-native';
import styled from 'styled-components/native';
import { radii } from '@/theme';
import { Icon } from '../Icon';
import { AlbumGradient } from './AlbumGradient';
import { useArtworkUrl, type ArtworkTrack } from './useArtworkUrl';

export const THUMBNAIL_SIZE = 44;
const MAX_THUMBNAIL_SIZE = 64;

/** A rounded square for artwork, or for an icon that replaces it. */
export const ArtworkFrame = styled.View<{ $size: number }>`
    width: ${({ $size }) => $size}px;
    height: ${({ $size }) => $size}px;
    align-items: center;
    justify-content: center;
    overflow: hidden;
    border-radius: ${({ $size }) => ($size > MAX_THUMBNAIL_SIZE ? radii.artwork : radii.thumbnail)}px;
    background-color: ${({ theme }) => theme.colors.fill};
`;

function Placeholder({ track, size }: { track: ArtworkTrack; size: number }) {
    return (
        <>
            <AlbumGradient track={track} />
            <View>
                <Icon
                    icon={track.source === 'midi' ? Piano : Music}
                    size={Math.max(20, size * 0.3)}
                    color="white"
                    strokeWidth={size > MAX_THUMBNAIL_SIZE ? 1.1 : 1.6}
                />
            </View>
        </>
    );
}

interface ArtworkProps {
    track: ArtworkTrack;
    size?: number;
    style?: ViewStyle;
}

export function Artwork({ track, size = THUMBNAIL_SIZE, style }: ArtworkProps) {
    const url = useArtworkUrl(track, size > MAX_THUMBNAIL_SIZE ? 'full' : 'thumbnail');
    const [failedUrl, setFailedUrl] = useState<string | null>(null);
    const isMissing = url === null || url === failedUrl;

    return (
        <ArtworkFrame $size={size} style={style} aria-hidden accessibilityIgnoresInvertColors>
            {isMissing && <Placeholder track={track} size={size} />}
            {!isMissing && url !== undefined && (
                <Image
                    source={{ uri: url }}
                    resizeMethod="resize"
                    style={StyleSheet.absoluteFill}
                    onError={() => setFailedUrl(url)}
                />
            )}
        </ArtworkFrame>
    );
}

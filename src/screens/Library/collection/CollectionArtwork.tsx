import styled from 'styled-components/native';
import { Artwork, ArtworkFrame } from '@/components/artwork/Artwork';
import { GlowingArtwork } from '@/components/artwork/GlowingArtwork';
import { findCoverTrack, listAlbumCovers } from '@/domain/browse/trackGroup';
import type { Track } from '@/domain/tracks/track';

const TILE_COUNT = 4;
const TILE_STYLE = { borderRadius: 0 };

const Grid = styled(ArtworkFrame)`
    flex-direction: row;
    flex-wrap: wrap;
`;

/** The covers of the first four albums among `tracks`, or one cover if there are fewer. */
export function CollectionArtwork({ tracks, size }: { tracks: readonly Track[]; size: number }) {
    const coverTrack = findCoverTrack(tracks);
    const tileTracks = listAlbumCovers(tracks).slice(0, TILE_COUNT);
    if (!coverTrack) {
        return null;
    }
    return (
        <GlowingArtwork track={coverTrack} size={size}>
            {tileTracks.length < TILE_COUNT ? null : (
                <Grid $size={size}>
                    {tileTracks.map((track) => (
                        <Artwork key={track.id} track={track} size={size / 2} style={TILE_STYLE} />
                    ))}
                </Grid>
            )}
        </GlowingArtwork>
    );
}

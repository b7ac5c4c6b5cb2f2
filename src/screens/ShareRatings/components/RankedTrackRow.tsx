import styled from 'styled-components/native';
import { Artwork } from '@/components/artwork/Artwork';
import { Fill, Row } from '@/components/Layout';
import { RatingDisplay } from '@/components/rating/RatingDisplay';
import { Caption, COMPACT_FONT_SCALE, Label } from '@/components/Typography';
import type { RankedTrack } from '@/domain/sharing/rankTracks';

const Container = styled(Row)`
    padding: 5px 0;
`;

export function RankedTrackRow({
    track,
    item,
    allowFontScaling,
}: RankedTrack & { allowFontScaling?: boolean }) {
    return (
        <Container $gap={10}>
            <Artwork track={track} size={38} />
            <Fill>
                <Label
                    numberOfLines={2}
                    maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                    allowFontScaling={allowFontScaling}
                >
                    {item.title}
                </Label>
                {item.artist !== '' && (
                    <Caption
                        numberOfLines={1}
                        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                        allowFontScaling={allowFontScaling}
                    >
                        {item.artist}
                    </Caption>
                )}
            </Fill>
            <RatingDisplay stars={item.stars} love={item.love} />
        </Container>
    );
}

import { FlashList } from '@shopify/flash-list';
import styled from 'styled-components/native';
import { Fill } from '@/components/Layout';
import { Label } from '@/components/Typography';
import type { LyricLine } from '@/domain/lyrics/lyrics';
import { BottomFade, FADE_HEIGHT } from './BottomFade';

const CONTENT_STYLE = { paddingTop: 12, paddingBottom: FADE_HEIGHT };

/** A blank line keeps the minimum height, as the gap between stanzas. */
const Line = styled(Label)`
    min-height: 22px;
    padding: 4px 24px;
    font-size: 20px;
    line-height: 27px;
    letter-spacing: -0.2px;
`;

export function PlainLyrics({ lines }: { lines: LyricLine[] }) {
    return (
        <Fill>
            <FlashList
                data={lines}
                contentContainerStyle={CONTENT_STYLE}
                renderItem={({ item }) => <Line>{item.text}</Line>}
            />
            <BottomFade />
        </Fill>
    );
}

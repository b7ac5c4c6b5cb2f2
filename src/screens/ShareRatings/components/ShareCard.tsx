import Star from 'lucide-react-native/icons/star';
import type { Ref } from 'react';
import type { View } from 'react-native';
import styled, { ThemeProvider, useTheme } from 'styled-components/native';
import { Artwork } from '@/components/artwork/Artwork';
import { Icon } from '@/components/Icon';
import { Column, Fill, Row } from '@/components/Layout';
import { RatingDisplay } from '@/components/rating/RatingDisplay';
import { BodyText, Heading, StrongCaption, Title } from '@/components/Typography';
import type { RankedTrack } from '@/domain/sharing/rankTracks';
import { t } from '@/i18n';
import type { ShareDraft } from '@/store/outgoingShare/shareDraft';
import { darkTheme, radii, type ColorName } from '@/theme';
import { CardCode } from './CardCode';
import { RankedTrackRow } from './RankedTrackRow';

const MAX_ROW_COUNT = 4;

/** Rounds the corners outside the captured view, because messengers fill transparent pixels with any color. */
const Frame = styled.View`
    overflow: hidden;
    border-radius: ${radii.ratingBar}px;
`;

const Surface = styled.View<{ $background: ColorName }>`
    gap: 8px;
    padding: 20px;
    background-color: ${({ theme, $background }) => theme.colors[$background]};
`;

const FeaturedRow = styled(Row)`
    padding: 6px 0 8px;
`;

function FeaturedTrack({ track, item }: RankedTrack) {
    return (
        <FeaturedRow $gap={14}>
            <Artwork track={track} size={96} />
            <Fill $gap={8}>
                <Column $gap={2}>
                    <Heading numberOfLines={3} allowFontScaling={false}>
                        {item.title}
                    </Heading>
                    <BodyText $color="secondaryText" numberOfLines={1} allowFontScaling={false}>
                        {item.artist}
                    </BodyText>
                </Column>
                <RatingDisplay stars={item.stars} love={item.love} iconSize={20} />
            </Fill>
        </FeaturedRow>
    );
}

/** The picture that is shared, and so always dark and of one text size. `ref` is the view to capture. */
export function ShareCard({ draft, ref }: { draft: ShareDraft; ref: Ref<View> }) {
    const isPageDark = useTheme().isDark;
    const shownTracks = draft.rankedTracks.slice(0, MAX_ROW_COUNT);
    return (
        <ThemeProvider theme={darkTheme}>
            <Frame>
                <Surface
                    ref={ref}
                    testID="share-card"
                    collapsable={false}
                    $background={isPageDark ? 'elevatedBackground' : 'background'}
                >
                    <Column $gap={4}>
                        <Row $gap={6}>
                            <Icon icon={Star} size={14} color="star" isFilled />
                            <StrongCaption $color="accent" allowFontScaling={false}>
                                {t('sharing.card.brand')}
                            </StrongCaption>
                        </Row>
                        <Title role="heading" allowFontScaling={false}>
                            {draft.label}
                        </Title>
                    </Column>
                    <Column>
                        {shownTracks.map((rankedTrack) =>
                            shownTracks.length === 1 ? (
                                <FeaturedTrack key={rankedTrack.track.id} {...rankedTrack} />
                            ) : (
                                <RankedTrackRow
                                    key={rankedTrack.track.id}
                                    {...rankedTrack}
                                    allowFontScaling={false}
                                />
                            ),
                        )}
                    </Column>
                    <CardCode draft={draft} hiddenItemCount={draft.items.length - shownTracks.length} />
                </Surface>
            </Frame>
        </ThemeProvider>
    );
}

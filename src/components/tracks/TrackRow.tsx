import { memo, type ReactNode } from 'react';
import type { AccessibilityActionEvent } from 'react-native';
import styled from 'styled-components/native';
import type { Track } from '@/domain/tracks/track';
import { t } from '@/i18n';
import { joinDetails } from '@/i18n/format';
import { useAppSelector } from '@/store/hooks';
import { selectCurrentTrackId } from '@/store/queue/selectors';
import { selectIsTrackPlayable } from '@/store/tracks/selectors';
import { radii } from '@/theme';
import { Artwork } from '../artwork/Artwork';
import { Touchable } from '../buttons/Touchable';
import { Fill, Row } from '../Layout';
import { LoveButton } from '../rating/LoveButton';
import { TrackStars } from '../rating/TrackStars';
import { useHasLargeText } from '../screen/useHasLargeText';
import { Caption, Label } from '../Typography';
import { OptionalThumbnail } from './RowParts';

export interface RowAction {
    title: string;
    onPress: () => void;
}

export interface TrackRowProps {
    track: Track;
    onPress: () => void;
    onLongPress?: () => void;
    /** The default is the artist. `null` leaves the line out. */
    caption?: string | null;
    captionLineCount?: number;
    /** The default is the artwork. */
    leading?: ReactNode;
    /** The default is the stars and the heart. */
    trailing?: ReactNode;
    /** The default is whether `track` is the current track. */
    isHighlighted?: boolean;
    /** What a swipe or a drag offers, for screen reader users. */
    screenReaderActions?: RowAction[];
}

const Container = styled(Row)<{ $isHighlighted: boolean; $isStacked: boolean }>`
    ${({ $isStacked }) => $isStacked && 'flex-wrap: wrap; padding-left: 4px;'}
    margin: 0 8px;
    padding-right: 4px;
    border-radius: ${radii.control}px;
    background-color: ${({ theme, $isHighlighted }) => ($isHighlighted ? theme.colors.accentFill : 'transparent')};
`;

const Summary = styled(Touchable)<{ $isStacked: boolean }>`
    ${({ $isStacked }) => ($isStacked ? 'width: 100%;' : 'flex: 1;')}
    flex-direction: row;
    align-items: center;
    gap: 10px;
    min-height: 48px;
    padding: ${({ $isStacked }) => ($isStacked ? '8px 4px 0' : '8px 4px 8px 8px')};
`;

export const TrackRow = memo(function TrackRow({
    track,
    onPress,
    onLongPress,
    caption = track.artist ?? t('common.unknownArtist'),
    captionLineCount = 1,
    leading = (
        <OptionalThumbnail>
            <Artwork track={track} />
        </OptionalThumbnail>
    ),
    trailing,
    isHighlighted,
    screenReaderActions = [],
}: TrackRowProps) {
    const showsHighlight = useAppSelector(
        (state) => isHighlighted ?? selectCurrentTrackId(state) === track.id,
    );
    const isPlayable = useAppSelector((state) => selectIsTrackPlayable(state, track));
    const isStacked = useHasLargeText();
    const details = joinDetails(!isPlayable && t('player.unavailable'), caption);
    const titleColor = isPlayable ? 'text' : 'secondaryText';
    const actions = onLongPress
        ? [{ title: t('common.more'), onPress: onLongPress }, ...screenReaderActions]
        : screenReaderActions;

    function runAction({ nativeEvent }: AccessibilityActionEvent) {
        actions.find(({ title }) => title === nativeEvent.actionName)?.onPress();
    }

    return (
        <Container $isHighlighted={showsHighlight} $isStacked={isStacked}>
            <Summary
                $isStacked={isStacked}
                aria-label={track.title}
                aria-valuetext={details}
                aria-selected={showsHighlight}
                accessibilityActions={actions.map(({ title }) => ({ name: title, label: title }))}
                onAccessibilityAction={runAction}
                onPress={onPress}
                onLongPress={onLongPress}
            >
                {leading}
                <Fill $gap={2}>
                    <Label numberOfLines={1} $color={showsHighlight ? 'accent' : titleColor}>
                        {track.title}
                    </Label>
                    {details !== '' && <Caption numberOfLines={captionLineCount}>{details}</Caption>}
                </Fill>
            </Summary>
            {trailing ?? (
                <>
                    <TrackStars track={track} size="row" />
                    <LoveButton track={track} love="love" size="row" />
                </>
            )}
        </Container>
    );
});

import { View } from 'react-native';
import styled from 'styled-components/native';
import { t } from '@/i18n';
import { formatCount } from '@/i18n/format';
import { MIN_TOUCH_SIZE } from '@/theme';
import { Touchable } from '../buttons/Touchable';
import { Chevron } from '../form/ListRow';
import { Card, Fill, Row } from '../Layout';
import { ProgressBar } from '../status/ProgressBar';
import { COMPACT_FONT_SCALE, TimeCaption } from '../Typography';
import { StarDisplay } from './Stars';

interface StarDistributionProps {
    getTrackCount: (stars: number) => number;
    /** Makes each bar a button. */
    onPressBar?: (stars: number) => void;
}

const DESCENDING_STARS = [5, 4, 3, 2, 1];
const DIGIT_WIDTH = 11;

const Container = styled(Card)`
    padding: 8px 14px;
`;

const BarRow = styled(Row)<{ $isPressable: boolean }>`
    min-height: ${({ $isPressable }) => ($isPressable ? MIN_TOUCH_SIZE : 26)}px;
`;

const Count = styled(TimeCaption)<{ $digitCount: number }>`
    min-width: ${({ $digitCount }) => $digitCount * DIGIT_WIDTH}px;
    text-align: right;
`;

/** A bar chart of how many tracks have each number of stars. */
export function StarDistribution({ getTrackCount, onPressBar }: StarDistributionProps) {
    const maxCount = Math.max(...DESCENDING_STARS.map(getTrackCount));

    function renderBar(stars: number) {
        const trackCount = getTrackCount(stars);
        const accessibilityProps = {
            'aria-label': t('rating.value', { count: stars }),
            'aria-valuetext': t('common.trackCount', { count: trackCount }),
        };
        const bar = (
            <BarRow $gap={10} $isPressable={onPressBar !== undefined}>
                <StarDisplay stars={stars} />
                <Fill>
                    <ProgressBar fraction={trackCount / maxCount} height={8} />
                </Fill>
                <Count
                    $color="text"
                    maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                    $digitCount={formatCount(maxCount).length}
                >
                    {formatCount(trackCount)}
                </Count>
                {onPressBar && <Chevron />}
            </BarRow>
        );
        return onPressBar ? (
            <Touchable
                key={stars}
                {...accessibilityProps}
                disabled={trackCount === 0}
                onPress={() => onPressBar(stars)}
            >
                {bar}
            </Touchable>
        ) : (
            <View key={stars} accessible {...accessibilityProps}>
                {bar}
            </View>
        );
    }

    return <Container>{DESCENDING_STARS.map(renderBar)}</Container>;
}

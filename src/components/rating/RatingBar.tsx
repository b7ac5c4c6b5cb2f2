import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import type { RatingTarget } from '@/domain/ratings/rating';
import { useAppSelector } from '@/store/hooks';
import { selectIsSyncEnabled } from '@/store/settings/slice';
import { MIN_TOUCH_SIZE, radii } from '@/theme';
import { Row } from '../Layout';
import { LoveButton } from './LoveButton';
import { TrackStars } from './TrackStars';

interface RatingBarProps {
    track: RatingTarget;
    /** Replaces the default stars, for a screen where a tap does more than rate. */
    starInput?: ReactNode;
}

/** On a narrow phone the bar grows into the page margins, so that every target keeps its full size. */
const Bar = styled(Row)<{ $targetCount: number }>`
    align-self: center;
    width: 100%;
    min-width: ${({ $targetCount }) => $targetCount * MIN_TOUCH_SIZE}px;
    height: 70px;
    border-radius: ${radii.ratingBar}px;
    background-color: ${({ theme }) => theme.colors.fill};
`;

const EdgeSpace = styled.View`
    flex-grow: 0.6;
`;

export function RatingBar({ track, starInput }: RatingBarProps) {
    const isSyncEnabled = useAppSelector(selectIsSyncEnabled);
    return (
        <Bar $targetCount={isSyncEnabled ? 7 : 6}>
            {isSyncEnabled ? <LoveButton track={track} love="dislike" size="large" /> : <EdgeSpace />}
            {starInput ?? <TrackStars track={track} size="large" />}
            <LoveButton track={track} love="love" size="large" />
        </Bar>
    );
}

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
const Bar = styled(Row)<{ $hasDislike: boolean }>`
    align-self: center;
    width: 100%;
    min-width: ${({ $hasDislike }) => ($hasDislike ? 7 : 6) * MIN_TOUCH_SIZE}px;
    height: 70px;
    padding: 0 ${({ $hasDislike }) => ($hasDislike ? 0 : 8)}px;
    border-radius: ${radii.ratingBar}px;
    background-color: ${({ theme }) => theme.colors.fill};
`;

export function RatingBar({ track, starInput }: RatingBarProps) {
    const isSyncEnabled = useAppSelector(selectIsSyncEnabled);
    return (
        <Bar $hasDislike={isSyncEnabled}>
            {isSyncEnabled && <LoveButton track={track} love="dislike" size="large" />}
            {starInput ?? <TrackStars track={track} size="large" />}
            <LoveButton track={track} love="love" size="large" />
        </Bar>
    );
}

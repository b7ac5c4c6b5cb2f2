import FastForward from 'lucide-react-native/icons/fast-forward';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useState } from 'react';
import { Button } from '@/components/buttons/Button';
import { Column, Row } from '@/components/Layout';
import { RatingBar } from '@/components/rating/RatingBar';
import { StarInput } from '@/components/rating/Stars';
import type { Track } from '@/domain/tracks/track';
import { t } from '@/i18n';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectIsPlaying } from '@/store/playback/slice';
import { seekBy, togglePlayback } from '@/store/playback/thunks';
import { completeQuickRateStep } from '@/store/quickRate/thunks';

const FORWARD_MS = 30_000;

export function ExcerptControls({ track }: { track: Track }) {
    const dispatch = useAppDispatch();
    const isPlaying = useAppSelector(selectIsPlaying);
    // A screen reader passes through every value on its way, so for it Skip becomes Save.
    const [adjustedStars, setAdjustedStars] = useState(0);

    function completeStep(stars: number) {
        setAdjustedStars(0);
        dispatch(completeQuickRateStep(track, stars));
    }

    return (
        <Column $gap={12}>
            <RatingBar
                track={track}
                starInput={
                    <StarInput
                        label={t('rating.label', { title: track.title })}
                        size="large"
                        stars={adjustedStars}
                        onTap={completeStep}
                        onAdjust={setAdjustedStars}
                    />
                }
            />
            <Row $gap={8}>
                <Button
                    fillsRow
                    icon={isPlaying ? Pause : Play}
                    title={t(isPlaying ? 'player.pause' : 'player.play')}
                    onPress={() => dispatch(togglePlayback())}
                />
                <Button
                    fillsRow
                    icon={FastForward}
                    title={t('quickRate.forward')}
                    aria-label={t('quickRate.forwardLabel')}
                    onPress={() => dispatch(seekBy(FORWARD_MS))}
                />
                <Button
                    fillsRow
                    icon={SkipForward}
                    title={t(adjustedStars > 0 ? 'common.save' : 'quickRate.skip')}
                    onPress={() => completeStep(adjustedStars)}
                />
            </Row>
        </Column>
    );
}

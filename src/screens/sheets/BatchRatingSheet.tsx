import Heart from 'lucide-react-native/icons/heart';
import StarOff from 'lucide-react-native/icons/star-off';
import { useState } from 'react';
import styled from 'styled-components/native';
import { ListRow } from '@/components/form/ListRow';
import { Section } from '@/components/form/Section';
import { Button } from '@/components/buttons/Button';
import { Card } from '@/components/Layout';
import { StarInput } from '@/components/rating/Stars';
import { Sheet } from '@/components/sheets/Sheet';
import { useCloseSheet } from '@/components/sheets/SheetProvider';
import type { RatingValues } from '@/domain/ratings/rating';
import type { Track } from '@/domain/tracks/track';
import { t } from '@/i18n';
import { useAppDispatch } from '@/store/hooks';
import { rateBatch } from '@/store/ratings/tapThunks';

const StarCard = styled(Card)`
    padding: 13px 24px;
`;

/** Rates `tracks` as one undoable step. */
export function BatchRatingSheet({ tracks, onRated }: { tracks: readonly Track[]; onRated?: () => void }) {
    const dispatch = useAppDispatch();
    const closeSheet = useCloseSheet();
    // A screen reader passes through every value on its way, so its choice needs a confirmation.
    const [adjustedStars, setAdjustedStars] = useState(0);
    const title = t('common.trackCount', { count: tracks.length });

    function applyValues(values: Partial<RatingValues>, message: string) {
        closeSheet();
        dispatch(rateBatch(tracks, values, message));
        onRated?.();
    }

    function applyStars(stars: number) {
        applyValues({ stars }, t('rating.starsChanged', { title, count: stars }));
    }

    return (
        <Sheet title={t('rating.batch.title', { title })}>
            <StarCard>
                <StarInput
                    label={t('rating.label', { title })}
                    size="large"
                    stars={adjustedStars}
                    onTap={applyStars}
                    onAdjust={setAdjustedStars}
                />
            </StarCard>
            {adjustedStars > 0 && (
                <Button
                    variant="primary"
                    title={t('common.save')}
                    onPress={() => applyStars(adjustedStars)}
                />
            )}
            <Section>
                <ListRow
                    icon={Heart}
                    title={t('rating.batch.love')}
                    accessory={null}
                    onPress={() => applyValues({ love: 'love' }, t('rating.set.love', { title }))}
                />
                <ListRow
                    icon={StarOff}
                    title={t('rating.batch.clearStars')}
                    accessory={null}
                    onPress={() => applyStars(0)}
                />
            </Section>
        </Sheet>
    );
}

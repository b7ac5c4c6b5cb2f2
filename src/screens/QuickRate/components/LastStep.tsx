import styled from 'styled-components/native';
import { TextButton } from '@/components/buttons/TextButton';
import { Card, Fill } from '@/components/Layout';
import { BodyText, COMPACT_FONT_SCALE } from '@/components/Typography';
import { t } from '@/i18n';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import type { QuickRateStep } from '@/store/quickRate/slice';
import { undoQuickRateStep } from '@/store/quickRate/thunks';

const Container = styled(Card)`
    flex-direction: row;
    align-items: center;
    min-height: 50px;
    margin: 0 20px;
    padding: 0 4px 0 16px;
`;

function describeStep({ title, stars }: QuickRateStep): string {
    return stars > 0 ? t('rating.starsChanged', { title, count: stars }) : t('quickRate.skipped', { title });
}

/** The last rating or skip with its Undo. Before the first step, it shows a hint. */
export function LastStep() {
    const dispatch = useAppDispatch();
    const step = useAppSelector(({ quickRate }) => quickRate.steps[quickRate.steps.length - 1]);
    const playsExcerpts = useAppSelector((state) => state.queue.playsExcerpts);

    return (
        playsExcerpts && (
            <Container>
                <Fill>
                    <BodyText
                        $color={step ? 'text' : 'secondaryText'}
                        numberOfLines={1}
                        ellipsizeMode="middle"
                        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                    >
                        {step ? describeStep(step) : t('quickRate.hint')}
                    </BodyText>
                </Fill>
                {step && (
                    <TextButton title={t('common.undo')} onPress={() => dispatch(undoQuickRateStep())} />
                )}
            </Container>
        )
    );
}

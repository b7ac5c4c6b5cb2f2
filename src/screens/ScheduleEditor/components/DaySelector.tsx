import styled from 'styled-components/native';
import { Touchable } from '@/components/buttons/Touchable';
import { DayBadge } from '@/components/DayBadge';
import { FieldError } from '@/components/form/FieldError';
import { Card, Column, Row } from '@/components/Layout';
import { useIsNarrowScreen } from '@/components/screen/useIsNarrowScreen';
import { StrongCaption } from '@/components/Typography';
import { t } from '@/i18n';
import { formatWeekday, WEEKDAYS } from '@/i18n/weekdays';
import { MIN_TOUCH_SIZE } from '@/theme';

/** On a narrow phone the row grows into the page margins, so that every target keeps its full size. */
const Days = styled(Row)`
    align-self: center;
    justify-content: space-between;
    width: 100%;
    min-width: ${WEEKDAYS.length * MIN_TOUCH_SIZE}px;
`;

const DayButton = styled(Touchable)`
    width: ${MIN_TOUCH_SIZE}px;
    height: ${MIN_TOUCH_SIZE}px;
    align-items: center;
    justify-content: center;
`;

const DayBackground = styled(Card)`
    border-radius: ${MIN_TOUCH_SIZE / 2}px;
`;

export function DaySelector({ days, onChange }: { days: number[]; onChange: (days: number[]) => void }) {
    const badgeSize = useIsNarrowScreen() ? 32 : MIN_TOUCH_SIZE;

    function toggleDay(day: number) {
        onChange(days.includes(day) ? days.filter((otherDay) => otherDay !== day) : [...days, day].sort());
    }

    return (
        <Column $gap={6}>
            <StrongCaption role="heading">{t('schedules.editor.days')}</StrongCaption>
            <Days>
                {WEEKDAYS.map((day) => (
                    <DayButton
                        key={day}
                        role="checkbox"
                        aria-label={formatWeekday(day)}
                        aria-checked={days.includes(day)}
                        onPress={() => toggleDay(day)}
                    >
                        <DayBackground>
                            <DayBadge day={day} isSelected={days.includes(day)} size={badgeSize} />
                        </DayBackground>
                    </DayButton>
                ))}
            </Days>
            {days.length === 0 && <FieldError message={t('schedules.editor.daysRequired')} />}
        </Column>
    );
}

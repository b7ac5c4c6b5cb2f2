import styled from 'styled-components/native';
import { Touchable } from '@/components/buttons/Touchable';
import { Card, Column } from '@/components/Layout';
import { Caption, StrongCaption } from '@/components/Typography';
import { t } from '@/i18n';
import { DayBadge } from '@/screens/Schedules/components/DayBadge';
import { formatWeekday, WEEKDAYS } from '@/screens/Schedules/weekdays';
import { MIN_TOUCH_SIZE } from '@/theme';

/** On a narrow phone the card grows into the page margins, so that every target keeps its full size. */
const Days = styled(Card)`
    flex-direction: row;
    align-self: center;
    width: 100%;
    min-width: ${WEEKDAYS.length * MIN_TOUCH_SIZE}px;
`;

const DayButton = styled(Touchable)`
    flex: 1;
    align-items: center;
    padding: 10px 0;
`;

export function DaySelector({ days, onChange }: { days: number[]; onChange: (days: number[]) => void }) {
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
                        <DayBadge day={day} isSelected={days.includes(day)} size={36} />
                    </DayButton>
                ))}
            </Days>
            {days.length === 0 && (
                <Caption $color="danger" role="alert">
                    {t('schedules.editor.daysRequired')}
                </Caption>
            )}
        </Column>
    );
}

import styled from 'styled-components/native';
import { Touchable } from '@/components/buttons/Touchable';
import { DayBadge } from '@/components/DayBadge';
import { Toggle } from '@/components/form/Toggle';
import { Card, Row } from '@/components/Layout';
import { formatTime } from '@/components/timePicker/formatTime';
import { LargeTime } from '@/components/timePicker/LargeTime';
import { BodyText } from '@/components/Typography';
import type { Schedule } from '@/domain/schedules/schedule';
import { t } from '@/i18n';
import { joinDetails } from '@/i18n/format';
import { formatWeekday, WEEKDAYS } from '@/i18n/weekdays';
import { useRootNavigation } from '@/screens/routes';
import { useAppSelector } from '@/store/hooks';
import { selectTargetStatus, type TargetStatus } from '@/store/schedules/targetSelectors';
import { formatNextFireAt } from '../formatNextFireAt';
import { useSaveSchedule } from '../useSaveSchedule';

const Summary = styled(Touchable)`
    padding: 14px 16px 16px;
`;

const Days = styled(Row)`
    margin-top: 10px;
`;

/** The switch is a sibling of the summary, because screen readers do not reach a control inside a button. */
const ToggleSlot = styled.View`
    position: absolute;
    top: 24px;
    right: 16px;
`;

function formatWarning({ targetType, targetName }: Schedule, targetStatus: TargetStatus): string | null {
    if (targetStatus === 'missing') {
        return t(`schedules.missingTarget.${targetType}`);
    }
    return targetStatus === 'libraryUnavailable'
        ? t('schedules.libraryUnavailable', { name: targetName })
        : null;
}

function formatDetails({ targetName, shuffle, enabled, nextFireAt }: Schedule, nowMs: number): string {
    return joinDetails(
        targetName,
        shuffle && t('schedules.shuffle'),
        enabled && formatNextFireAt(nextFireAt, nowMs),
    );
}

export function ScheduleCard({ schedule, nowMs }: { schedule: Schedule; nowMs: number }) {
    const navigation = useRootNavigation();
    const saveSchedule = useSaveSchedule();
    const targetStatus = useAppSelector((state) => selectTargetStatus(state, schedule));
    const warning = formatWarning(schedule, targetStatus);
    const caption = warning ?? formatDetails(schedule, nowMs);
    const label = t('schedules.cardLabel', { time: formatTime(schedule.time) });
    const dayNames = WEEKDAYS.filter((day) => schedule.days.includes(day)).map(formatWeekday);

    const openEditor = () => navigation.navigate('ScheduleEditor', { scheduleId: schedule.id });
    const setEnabled = (enabled: boolean) => saveSchedule({ ...schedule, enabled });

    return (
        <Card>
            <Summary
                aria-label={label}
                aria-valuetext={joinDetails(caption, dayNames.join(', '))}
                onPress={openEditor}
            >
                <LargeTime time={schedule.time} color={schedule.enabled ? 'text' : 'secondaryText'} />
                <BodyText $color={warning === null ? 'secondaryText' : 'danger'}>{caption}</BodyText>
                <Days $gap={6}>
                    {WEEKDAYS.map((day) => (
                        <DayBadge key={day} day={day} isSelected={schedule.days.includes(day)} size={30} />
                    ))}
                </Days>
            </Summary>
            <ToggleSlot>
                <Toggle
                    label={label}
                    isOn={schedule.enabled}
                    onChange={targetStatus === 'missing' ? openEditor : setEnabled}
                />
            </ToggleSlot>
        </Card>
    );
}

import { uses24HourClock } from 'react-native-localize';
import styled from 'styled-components/native';
import { Row } from '@/components/Layout';
import type { TimePickerProps } from '@/components/timePicker/TimePickerProps';
import { parseTime, serializeTime } from '@/domain/schedules/timeOfDay';
import { radii } from '@/theme';
import { FakeWheel, WHEEL_ROW_HEIGHT } from './FakeWheel';

const MINUTE_LABELS = Array.from({ length: 60 }, (_, minute) => String(minute).padStart(2, '0'));
const HOUR_LABELS_24 = MINUTE_LABELS.slice(0, 24);
const HOUR_LABELS_12 = Array.from({ length: 12 }, (_, hour) => String(hour || 12));
const MERIDIEM_LABELS = ['AM', 'PM'];

const Wheels = styled(Row)`
    justify-content: center;
    padding: 8px 0;
`;

const SelectionBand = styled.View`
    position: absolute;
    left: 10px;
    right: 10px;
    height: ${WHEEL_ROW_HEIGHT}px;
    border-radius: ${radii.control}px;
    background-color: ${({ theme }) => theme.colors.control};
`;

/** Stands in for the system's time picker in the preview and in tests. */
export function FakeTimePicker({ time, onChange }: TimePickerProps) {
    const { hour, minute } = parseTime(time);
    const is24Hour = uses24HourClock();
    const firstHour = is24Hour || hour < 12 ? 0 : 12;
    const changeHour = (newHour: number) => onChange(serializeTime({ hour: newHour, minute }));

    return (
        <Wheels>
            <SelectionBand />
            <FakeWheel
                name="Hour"
                labels={is24Hour ? HOUR_LABELS_24 : HOUR_LABELS_12}
                selectedIndex={hour - firstHour}
                onSelect={(index) => changeHour(firstHour + index)}
            />
            <FakeWheel
                name="Minute"
                labels={MINUTE_LABELS}
                selectedIndex={minute}
                onSelect={(index) => onChange(serializeTime({ hour, minute: index }))}
            />
            {!is24Hour && (
                <FakeWheel
                    name="Period"
                    labels={MERIDIEM_LABELS}
                    selectedIndex={firstHour / 12}
                    onSelect={(index) => changeHour(index * 12 + (hour % 12))}
                />
            )}
        </Wheels>
    );
}

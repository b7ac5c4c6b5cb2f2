import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { uses24HourClock } from 'react-native-localize';
import styled, { useTheme } from 'styled-components/native';
import { parseTime, serializeTime } from '@/domain/schedules/timeOfDay';
import { t } from '@/i18n';
import { Touchable } from '../buttons/Touchable';
import { Label } from '../Typography';
import { formatTime } from './formatTime';
import { LargeTime } from './LargeTime';
import type { TimePickerProps } from './TimePickerProps';

const WHEEL_STYLE = { alignSelf: 'center', maxWidth: '100%' } as const;

const DialogButton = styled(Touchable)`
    align-items: center;
    gap: 4px;
    padding: 24px 16px;
`;

/** The picker edits a date in UTC, where every time of day exists exactly once. */
function createPickerOptions({ time, onChange }: TimePickerProps) {
    const { hour, minute } = parseTime(time);
    return {
        mode: 'time',
        timeZoneName: 'UTC',
        value: new Date(Date.UTC(2001, 0, 1, hour, minute)),
        onValueChange: (_event: unknown, date: Date) =>
            onChange(serializeTime({ hour: date.getUTCHours(), minute: date.getUTCMinutes() })),
    } as const;
}

function TimeWheel(props: TimePickerProps) {
    const { isDark } = useTheme();
    return (
        <DateTimePicker
            {...createPickerOptions(props)}
            display="spinner"
            themeVariant={isDark ? 'dark' : 'light'}
            style={WHEEL_STYLE}
        />
    );
}

function TimeDialogButton(props: TimePickerProps) {
    return (
        <DialogButton
            aria-label={t('schedules.editor.time')}
            aria-valuetext={formatTime(props.time)}
            onPress={() =>
                DateTimePickerAndroid.open({ ...createPickerOptions(props), is24Hour: uses24HourClock() })
            }
        >
            <LargeTime time={props.time} />
            <Label $color="accent">{t('schedules.editor.changeTime')}</Label>
        </DialogButton>
    );
}

/** The system's time picker: an inline wheel on iOS, and a dialog on Android. */
export const DeviceTimePicker = Platform.OS === 'ios' ? TimeWheel : TimeDialogButton;

import { uses24HourClock } from 'react-native-localize';
import { parseTime } from '@/domain/schedules/timeOfDay';
import { t } from '@/i18n';

/** Converts `HH:mm` to the device's 12- or 24-hour format. */
export function formatTimeParts(time: string): { digits: string; meridiem: string | null } {
    if (uses24HourClock()) {
        return { digits: time, meridiem: null };
    }
    const { hour, minute } = parseTime(time);
    return {
        digits: `${hour % 12 || 12}:${String(minute).padStart(2, '0')}`,
        meridiem: t(hour < 12 ? 'schedules.meridiem.am' : 'schedules.meridiem.pm'),
    };
}

/** "18:30" stays "18:30" or becomes "6:30 PM". */
export function formatTime(time: string): string {
    const { digits, meridiem } = formatTimeParts(time);
    return meridiem === null ? digits : `${digits} ${meridiem}`;
}

import { millisecondsInMinute, minutesInDay, minutesInHour } from 'date-fns/constants';
import { t } from '@/i18n';

/** Returns "in 9 h 34 min" for a time within a day, and otherwise "Saturday" or "next Friday". */
export function formatNextFireAt(nextFireAt: number, nowMs: number): string {
    const totalMinutes = Math.max(1, Math.ceil((nextFireAt - nowMs) / millisecondsInMinute));
    if (totalMinutes > minutesInDay) {
        // Unlike `Date` on Hermes, `Intl` follows a change of the device's time zone.
        const weekdayFormatter = new Intl.DateTimeFormat('en', { weekday: 'long' });
        const day = weekdayFormatter.format(nextFireAt);
        return day === weekdayFormatter.format(nowMs) ? t('schedules.next.nextWeek', { day }) : day;
    }
    const hours = Math.floor(totalMinutes / minutesInHour);
    const minutes = totalMinutes % minutesInHour;
    if (hours === 0) {
        return t('schedules.next.minutes', { minutes });
    }
    return t(minutes === 0 ? 'schedules.next.hours' : 'schedules.next.hoursAndMinutes', { hours, minutes });
}

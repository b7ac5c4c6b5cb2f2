import { format } from 'date-fns/format';
import { setDay } from 'date-fns/setDay';

/** The values of `Schedule.days` in the order that they are shown. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

/** 1 becomes "Monday". */
export function formatWeekday(day: number): string {
    return format(setDay(Date.now(), day), 'EEEE');
}

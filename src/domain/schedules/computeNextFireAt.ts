import { daysInWeek, millisecondsInDay } from 'date-fns/constants';
import { parseTime } from './timeOfDay';
import { convertToEpochMs, ENGINE_TIME_ZONE } from './timeZone';

/** Returns the first instant after `nowMs` at which the local time is `time` on one of `days` (0 is Sunday). */
export function computeNextFireAt(
    { time, days }: { time: string; days: number[] },
    nowMs: number,
    timeZone = ENGINE_TIME_ZONE,
): number {
    const { hour, minute } = parseTime(time);
    const todayLocalMs = new Date(nowMs + timeZone.getOffsetMs(nowMs)).setUTCHours(hour, minute, 0, 0);
    // The search includes yesterday, because a daylight-saving change can move its time past midnight.
    for (let dayOffset = -1; dayOffset <= daysInWeek; dayOffset++) {
        const localMs = todayLocalMs + dayOffset * millisecondsInDay;
        if (days.includes(new Date(localMs).getUTCDay())) {
            const fireAt = convertToEpochMs(localMs, timeZone);
            if (fireAt > nowMs) {
                return fireAt;
            }
        }
    }
    throw new RangeError(`No occurrence exists for time "${time}" and days [${days.join(', ')}]`);
}

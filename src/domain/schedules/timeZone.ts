import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

export interface TimeZone {
    /** Returns local time minus UTC at the instant `epochMs`. */
    getOffsetMs(epochMs: number): number;
}

/** The zone of `Date`. Hermes caches it, so it is stale if the device's zone changes while the app runs. */
export const ENGINE_TIME_ZONE: TimeZone = {
    getOffsetMs: (epochMs) => -new Date(epochMs).getTimezoneOffset() * millisecondsInMinute,
};

/** Creates the zone with the IANA name `name`. The default is the device's zone at the time of the call. */
export function createTimeZone(name?: string): TimeZone {
    const formatter = new Intl.DateTimeFormat('en-US', {
        timeZone: name,
        year: 'numeric',
        month: 'numeric',
        day: 'numeric',
        hour: 'numeric',
        minute: 'numeric',
        hour12: false,
    });
    return {
        getOffsetMs(epochMs) {
            const fields = formatter.format(epochMs).split(/\D+/).map(Number);
            const [month = NaN, day = NaN, year = NaN, hour = NaN, minute = NaN] = fields;
            // Some engines format the hour after midnight as 24.
            const localMs = Date.UTC(year, month - 1, day, hour % 24, minute);
            return localMs - new Date(epochMs).setUTCSeconds(0, 0);
        },
    };
}

/**
 * Converts `localMs`, a local date and time encoded as if it were UTC, to an instant. A repeated or skipped
 * time takes the offset from before the transition: its first occurrence, or as late as the clock moved.
 */
export function convertToEpochMs(localMs: number, timeZone: TimeZone): number {
    const earlierOffsetMs = timeZone.getOffsetMs(localMs - millisecondsInDay);
    const laterOffsetMs = timeZone.getOffsetMs(localMs + millisecondsInDay);
    const validOffsetMs = [earlierOffsetMs, laterOffsetMs].find(
        (offsetMs) => timeZone.getOffsetMs(localMs - offsetMs) === offsetMs,
    );
    return localMs - (validOffsetMs ?? earlierOffsetMs);
}

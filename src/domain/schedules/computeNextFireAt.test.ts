import fc from 'fast-check';
import { computeNextFireAt } from './computeNextFireAt';
import { serializeTime } from './timeOfDay';
import { createTimeZone } from './timeZone';

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
const NEW_YORK = 'America/New_York';

describe('the calendar', () => {
    test.each([
        ['later today', EVERY_DAY, '2027-01-11T06:00', '2027-01-11T07:15'],
        ['tomorrow, at the scheduled instant itself', EVERY_DAY, '2027-01-11T07:15', '2027-01-12T07:15'],
        ['on Sunday, across the week boundary', [0], '2027-01-16T23:59', '2027-01-17T07:15'],
        ['in a week, when its only day has passed', [1], '2027-01-11T08:00', '2027-01-18T07:15'],
        ['across the year boundary', [1], '2026-12-31T12:00', '2027-01-04T07:15'],
        ['on a leap day', EVERY_DAY, '2028-02-28T12:00', '2028-02-29T07:15'],
    ])('a schedule fires %s', (_description, days, now, expected) => {
        expect(computeNextFireAt({ time: '07:15', days }, Date.parse(now))).toBe(Date.parse(expected));
    });

    test('a schedule without days is rejected', () => {
        expect(() => computeNextFireAt({ time: '07:15', days: [] }, 0)).toThrow('days []');
    });
});

describe('daylight saving', () => {
    // prettier-ignore
    test.each([
        ['the local time holds in spring', NEW_YORK, '07:00', '2027-03-13T07:00-05:00', '2027-03-14T07:00-04:00'],
        ['the local time holds in autumn', NEW_YORK, '07:00', '2027-11-06T07:00-04:00', '2027-11-07T07:00-05:00'],
        ['a skipped 02:30 becomes 03:30', NEW_YORK, '02:30', '2027-03-14T00:00-05:00', '2027-03-14T03:30-04:00'],
        ['a skipped time fires once', NEW_YORK, '02:30', '2027-03-14T03:30-04:00', '2027-03-15T02:30-04:00'],
        ['a repeated time fires at its first occurrence', NEW_YORK, '01:30', '2027-11-07T00:00-04:00', '2027-11-07T01:30-04:00'],
        ['a repeated time does not fire again', NEW_YORK, '01:30', '2027-11-07T01:10-05:00', '2027-11-08T01:30-05:00'],
        ['a repeated time east of UTC', 'Europe/Berlin', '02:30', '2027-10-31T00:00+02:00', '2027-10-31T02:30+02:00'],
        ['a half-hour change', 'Australia/Lord_Howe', '02:15', '2027-10-03T00:00+10:30', '2027-10-03T02:45+11:00'],
        ['a skipped midnight', 'America/Sao_Paulo', '00:00', '2018-11-03T12:00-03:00', '2018-11-04T01:00-02:00'],
        ['a time skipped into the next day', 'America/Nuuk', '23:30', '2025-03-30T00:10-01:00', '2025-03-30T00:30-01:00'],
    ])('%s', (_description, zoneName, time, now, expected) => {
        const fireAt = computeNextFireAt({ time, days: EVERY_DAY }, Date.parse(now), createTimeZone(zoneName));

        expect(new Date(fireAt)).toEqual(new Date(expected));
    });
});

test.each([
    [NEW_YORK, '2027-01-11T07:00-05:00'],
    ['Asia/Tokyo', '2027-01-18T07:00+09:00'],
])('after a time-zone change to %s, both the day and the time are local', (zoneName, expected) => {
    const nowMs = Date.parse('2027-01-11T02:00Z');

    const fireAt = computeNextFireAt({ time: '07:00', days: [1] }, nowMs, createTimeZone(zoneName));

    expect(new Date(fireAt)).toEqual(new Date(expected));
});

test('a weekly schedule fires 52 times in 52 weeks, in any zone and at any time', () => {
    const zoneNames = fc.constantFrom(NEW_YORK, 'Europe/London', 'Australia/Lord_Howe', 'America/Santiago');
    const times = fc.record({ hour: fc.nat(23), minute: fc.nat(59) }).map(serializeTime);
    fc.assert(
        fc.property(zoneNames, times, fc.nat(6), (zoneName, time, day) => {
            const timeZone = createTimeZone(zoneName);
            const getNextFireAt = (nowMs: number) =>
                computeNextFireAt({ time, days: [day] }, nowMs, timeZone);
            const firstFireAt = getNextFireAt(Date.parse('2027-01-11T00:00Z'));

            const lastFireAt = Array.from({ length: 52 }).reduce<number>(getNextFireAt, firstFireAt);

            expect(lastFireAt - firstFireAt).toBe(52 * 7 * 86_400_000);
        }),
        { seed: 7 },
    );
});

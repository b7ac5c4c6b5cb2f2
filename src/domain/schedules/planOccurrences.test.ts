import { planOccurrences } from './planOccurrences';
import { createTimeZone } from './timeZone';

const DAILY = { id: 'daily', time: '07:00', days: [0, 1, 2, 3, 4, 5, 6] };
const WEEKLY = { id: 'weekly', time: '09:00', days: [0] };
const OPTIONS = { nowMs: Date.parse('2027-01-11T00:00Z'), timeZone: createTimeZone('UTC') };

function planScheduleIds(maxCount: number): string[] {
    return planOccurrences([WEEKLY, DAILY], { ...OPTIONS, maxCount }).map(({ scheduleId }) => scheduleId);
}

test('each schedule gets two occurrences before any gets a third', () => {
    expect(planScheduleIds(4)).toEqual(['daily', 'weekly', 'daily', 'weekly']);
});

test('the remaining capacity goes to the earliest occurrences', () => {
    expect(planScheduleIds(7).slice(4)).toEqual(['daily', 'daily', 'daily']);
});

test('no schedules give no occurrences', () => {
    expect(planOccurrences([], { ...OPTIONS, maxCount: 50 })).toEqual([]);
});

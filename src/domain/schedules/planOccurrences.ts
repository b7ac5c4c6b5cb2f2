import { computeNextFireAt } from './computeNextFireAt';
import type { Occurrence, ScheduleDefinition } from './schedule';
import type { TimeZone } from './timeZone';

type Recurrence = Pick<ScheduleDefinition, 'id' | 'time' | 'days'>;

/** The earliest occurrence of `schedule` that is not planned yet. */
interface Candidate {
    schedule: Recurrence;
    fireAt: number;
    plannedCount: number;
}

/** With two occurrences registered, a schedule outlasts an ignored notification. */
const RESERVED_COUNT_PER_SCHEDULE = 2;

function compareCandidates(left: Candidate, right: Candidate): number {
    const getRank = ({ plannedCount }: Candidate) => Math.min(plannedCount, RESERVED_COUNT_PER_SCHEDULE);
    return getRank(left) - getRank(right) || left.fireAt - right.fireAt;
}

/** Chooses `maxCount` occurrences after `nowMs`: the next two of each schedule, then the earliest others. */
export function planOccurrences(
    schedules: readonly Recurrence[],
    { nowMs, timeZone, maxCount }: { nowMs: number; timeZone: TimeZone; maxCount: number },
): Occurrence[] {
    const candidates = schedules.map((schedule): Candidate => ({
        schedule,
        fireAt: computeNextFireAt(schedule, nowMs, timeZone),
        plannedCount: 0,
    }));
    const occurrences: Occurrence[] = [];
    while (occurrences.length < maxCount) {
        const [candidate] = candidates.sort(compareCandidates);
        if (!candidate) {
            break;
        }
        occurrences.push({ scheduleId: candidate.schedule.id, fireAt: candidate.fireAt });
        candidate.fireAt = computeNextFireAt(candidate.schedule, candidate.fireAt, timeZone);
        candidate.plannedCount += 1;
    }
    return occurrences;
}

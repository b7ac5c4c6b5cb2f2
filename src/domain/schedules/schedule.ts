import { z } from 'zod/v3';

/** What the user chooses. The editor validates it, and a backup holds it. */
export const scheduleDefinitionSchema = z.object({
    id: z.string().min(1),
    /** `HH:mm` in the device's current time zone. */
    time: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/),
    /** 0 is Sunday. */
    days: z.array(z.number().int().min(0).max(6)).min(1).max(7),
    targetType: z.enum(['playlist', 'smart', 'track']),
    /** Starts with `LIBRARY_ID_PREFIX` for a track or a playlist of the system library. */
    targetId: z.string().min(1),
    /** The target's last known name, for when the library is not loaded or the target is deleted. */
    targetName: z.string(),
    shuffle: z.boolean(),
    enabled: z.boolean(),
});

export type ScheduleDefinition = z.infer<typeof scheduleDefinitionSchema>;

export interface Schedule extends ScheduleDefinition {
    /** Kept current only while the schedule is enabled. */
    nextFireAt: number;
    /** `fireAt` of the last occurrence that started playback, or 0. */
    lastPlayedFireAt: number;
}

/** One firing of a schedule. */
export interface Occurrence {
    scheduleId: string;
    fireAt: number;
}

export function isSameOccurrence(left: Occurrence, right: Occurrence): boolean {
    return left.scheduleId === right.scheduleId && left.fireAt === right.fireAt;
}

import type { Occurrence } from '@/domain/schedules/schedule';
import type { TimeZone } from '@/domain/schedules/timeZone';

export interface NotificationAccess {
    permission: 'undetermined' | 'granted' | 'denied';
    /** Without exact alarms, which Android grants separately, a notification can be up to an hour late. */
    allowsExactAlarms: boolean;
}

/** A notification that the system shows at `fireAt`, whether or not the app is running. */
export interface Trigger extends Occurrence {
    title: string;
    body: string;
    /** Android silently drops an exact trigger unless `allowsExactAlarms` is true. */
    isExact: boolean;
}

export type NotificationEvent =
    /** iOS reports this only in the foreground. Android starts the app's process to report it. */
    | { type: 'delivered'; occurrence: Occurrence }
    | { type: 'pressed'; occurrence: Occurrence }
    /** Android only. On iOS, pending triggers keep their local time by themselves. */
    | { type: 'timeZoneChanged' };

export type NotificationEventHandler = (event: NotificationEvent) => Promise<void>;

/** The local notifications of schedules. */
export interface Notifications {
    /** The system silently drops triggers beyond this number. */
    maxTriggerCount: number;
    getTimeZone(): TimeZone;
    getAccess(): Promise<NotificationAccess>;
    /** Shows the system's prompt, if the system still allows one. */
    requestPermission(): Promise<void>;
    openNotificationSettings(): Promise<void>;
    openAlarmSettings(): Promise<void>;
    /** After a force stop, Android also lists triggers whose alarms it has cancelled. */
    listTriggers(): Promise<Occurrence[]>;
    /** Replaces any trigger of the same occurrence. Rejects if `trigger.fireAt` has passed. */
    createTrigger(trigger: Trigger): Promise<void>;
    cancelTrigger(occurrence: Occurrence): Promise<void>;
    /** Resolves with the occurrence whose notification opened the app. */
    getLaunchOccurrence(): Promise<Occurrence | null>;
    /** In the background, the process runs until the promise of `handler` settles. */
    setEventHandler(handler: NotificationEventHandler): void;
}

import { createEmitter } from '@/domain/async/createEmitter';
import type { Occurrence } from '@/domain/schedules/schedule';
import { convertToEpochMs, createTimeZone, ENGINE_TIME_ZONE } from '@/domain/schedules/timeZone';
import type {
    NotificationAccess,
    NotificationEventHandler,
    Notifications,
    Trigger,
} from '@/services/notifications/Notifications';
import { createFakeTriggerQueue } from './createFakeTriggerQueue';
import type { FakeContext } from './FakeContext';

const MAX_TRIGGER_COUNTS = { ios: 64, android: 50 };
export const INEXACT_ALARM_DELAY_MS = 5 * 60_000;

interface FakeNotificationState extends NotificationAccess {
    /** What the user answers to the permission prompt. */
    promptAnswer: 'granted' | 'denied';
    failsTriggerCreation: boolean;
    openedSettings: 'notifications' | 'alarms' | null;
    /** The notification center, oldest first. */
    shownNotifications: Trigger[];
    /** The notification whose tap opens the app at its next launch. */
    launchOccurrence: Occurrence | null;
}

/** Starts as a fresh installation does: with no permission, and on Android with no exact alarms. */
export function createFakeNotifications({ platform, appLifecycle }: FakeContext) {
    const state: FakeNotificationState = {
        permission: 'undetermined',
        allowsExactAlarms: platform === 'ios',
        promptAnswer: 'granted',
        failsTriggerCreation: false,
        openedSettings: null,
        shownNotifications: [],
        launchOccurrence: null,
    };
    const shownChanges = createEmitter();
    const triggerQueue = createFakeTriggerQueue(MAX_TRIGGER_COUNTS[platform], deliverTrigger);
    let timeZone = ENGINE_TIME_ZONE;
    let eventHandler: NotificationEventHandler | undefined;

    function setShownNotifications(shownNotifications: Trigger[]): void {
        state.shownNotifications = shownNotifications;
        shownChanges.emit();
    }

    function deliverTrigger(trigger: Trigger): void {
        if (state.permission !== 'granted') {
            return;
        }
        setShownNotifications([...state.shownNotifications, trigger]);
        // iOS neither wakes a suspended app nor informs one that plays in the background.
        if (platform === 'android' || appLifecycle.isInForeground()) {
            eventHandler?.({ type: 'delivered', occurrence: trigger });
        }
    }

    const notifications: Notifications = {
        maxTriggerCount: MAX_TRIGGER_COUNTS[platform],
        getTimeZone: () => timeZone,
        getAccess: async () => ({
            permission:
                platform === 'android' && state.permission !== 'granted' ? 'denied' : state.permission,
            allowsExactAlarms: state.allowsExactAlarms,
        }),
        async requestPermission() {
            if (state.permission === 'undetermined') {
                state.permission = state.promptAnswer;
            }
        },
        async openNotificationSettings() {
            state.openedSettings = 'notifications';
        },
        async openAlarmSettings() {
            state.openedSettings = 'alarms';
        },
        listTriggers: async () => triggerQueue.listTriggers(),
        async createTrigger(trigger) {
            if (state.failsTriggerCreation) {
                throw new Error('Trigger creation failed because failsTriggerCreation is true');
            }
            if (trigger.fireAt <= Date.now()) {
                throw new Error(`trigger.fireAt ${trigger.fireAt} is not in the future`);
            }
            if (!trigger.isExact) {
                triggerQueue.addTrigger(trigger, trigger.fireAt + INEXACT_ALARM_DELAY_MS);
            } else if (state.allowsExactAlarms) {
                triggerQueue.addTrigger(trigger, trigger.fireAt);
            }
        },
        cancelTrigger: async (occurrence) => triggerQueue.removeTrigger(occurrence),
        async getLaunchOccurrence() {
            const { launchOccurrence } = state;
            state.launchOccurrence = null;
            return launchOccurrence;
        },
        setEventHandler(handler) {
            eventHandler = handler;
        },
    };

    return {
        ...notifications,
        state,
        getPendingTriggers: triggerQueue.listTriggers,
        subscribeToShownNotifications: shownChanges.subscribe,
        /** Taps the newest notification. A running app gets an event; a closed one learns of it at launch. */
        pressNotification() {
            const occurrence = state.shownNotifications[state.shownNotifications.length - 1];
            if (!occurrence) {
                throw new Error('state.shownNotifications is empty');
            }
            setShownNotifications(state.shownNotifications.slice(0, -1));
            state.launchOccurrence = occurrence;
            eventHandler?.({ type: 'pressed', occurrence });
            appLifecycle.setForeground(true);
        },
        /** Sets the zone with the IANA name `name`. iOS triggers keep their local time; Android's do not. */
        setTimeZone(name: string) {
            const previousTimeZone = timeZone;
            timeZone = createTimeZone(name);
            if (platform === 'ios') {
                triggerQueue.moveDeliveries((deliverAt) =>
                    convertToEpochMs(deliverAt + previousTimeZone.getOffsetMs(deliverAt), timeZone),
                );
            } else {
                eventHandler?.({ type: 'timeZoneChanged' });
            }
        },
    };
}

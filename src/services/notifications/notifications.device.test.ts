import { AlarmType, EventType } from '@notifee/react-native';
import { AppRegistry, DeviceEventEmitter, Linking, NativeModules, Platform } from 'react-native';
import { createDeviceNotifications } from './createDeviceNotifications';

// Only notifee's native module is mocked, so its JavaScript validates every call.
jest.mock('@notifee/react-native', () => {
    const mockMethod = (result?: unknown) => jest.fn(async () => result);
    jest.requireActual('react-native').NativeModules.NotifeeApiModule = {
        ANDROID_API_LEVEL: 36,
        addListener: jest.fn(),
        removeListeners: jest.fn(),
        createChannel: mockMethod(),
        createTriggerNotification: mockMethod(),
        getTriggerNotificationIds: mockMethod(['schedule:1000:morning', 'unrelated']),
        getInitialNotification: mockMethod(null),
        getNotificationSettings: mockMethod({ authorizationStatus: 1, android: { alarm: 0 }, ios: {} }),
        isChannelBlocked: mockMethod(true),
        openNotificationSettings: mockMethod(),
    };
    return jest.requireActual('@notifee/react-native');
});

const nativeModule = NativeModules.NotifeeApiModule;
const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockReturnValue();
const isAndroid = Platform.OS === 'android';
const OCCURRENCE = { scheduleId: 'morning', fireAt: 1000 };
const NOTIFICATION = { id: 'schedule:1000:morning' };

async function createNativeTrigger(fields: { title?: string; isExact?: boolean }) {
    const defaults = { title: 'Sunrise', body: 'Tap to listen.', isExact: true };
    const occurrence = { scheduleId: 'morning', fireAt: Date.now() + 3_600_000 };
    await createDeviceNotifications().createTrigger({ ...occurrence, ...defaults, ...fields });
    const [notification, trigger] = nativeModule.createTriggerNotification.mock.lastCall;
    return { notification, trigger };
}

function emitNativeEvent(type: EventType): void {
    DeviceEventEmitter.emit('app.notifee.notification-event', {
        type,
        detail: { notification: NOTIFICATION },
    });
}

test.each([
    [true, AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE],
    [false, AlarmType.SET_AND_ALLOW_WHILE_IDLE],
])('a trigger with isExact %s uses an alarm that fires while the phone is idle', async (isExact, type) => {
    const { trigger } = await createNativeTrigger({ isExact });

    expect(trigger.alarmManager).toEqual({ type });
});

test("a playlist's name stays text where notifee parses HTML", async () => {
    const { notification } = await createNativeTrigger({ title: 'R&B <3' });

    expect(notification.title).toBe(isAndroid ? 'R&amp;B &lt;3' : 'R&B <3');
});

test('pending triggers are listed as occurrences', async () => {
    expect(await createDeviceNotifications().listTriggers()).toEqual([OCCURRENCE]);
});

test('a blocked channel and refused alarms limit the access on Android only', async () => {
    expect(await createDeviceNotifications().getAccess()).toEqual({
        permission: isAndroid ? 'denied' : 'granted',
        allowsExactAlarms: !isAndroid,
    });
});

test("the notification settings are the blocked channel's on Android, and the app's on iOS", async () => {
    await createDeviceNotifications().openNotificationSettings();

    const openSettings = isAndroid ? nativeModule.openNotificationSettings : Linking.openSettings;
    expect(openSettings.mock.calls).toEqual([isAndroid ? ['schedules'] : []]);
});

test.each([
    ['delivered', EventType.DELIVERED],
    ['pressed', EventType.PRESS],
])('a %s notification reaches the event handler', (type, nativeType) => {
    const eventHandler = jest.fn();
    createDeviceNotifications().setEventHandler(eventHandler);

    emitNativeEvent(nativeType);

    expect(eventHandler).toHaveBeenCalledWith({ type, occurrence: OCCURRENCE });
});

test("the time-zone receiver's headless task reaches the event handler", async () => {
    const eventHandler = jest.fn();
    createDeviceNotifications().setEventHandler(eventHandler);
    const [taskName, provideTask] = registerTask.mock.lastCall ?? [];

    await provideTask?.()({});

    expect(taskName).toBe('StarlingTimeZoneChanged');
    expect(eventHandler).toHaveBeenCalledWith({ type: 'timeZoneChanged' });
});

describe('the launch occurrence', () => {
    test('comes from the initial notification', async () => {
        nativeModule.getInitialNotification.mockResolvedValueOnce({ notification: NOTIFICATION });

        expect(await createDeviceNotifications().getLaunchOccurrence()).toEqual(OCCURRENCE);
    });

    test('comes from an earlier press event if there is no initial notification', async () => {
        const notifications = createDeviceNotifications();

        emitNativeEvent(EventType.PRESS);

        expect(await notifications.getLaunchOccurrence()).toEqual(OCCURRENCE);
    });
});

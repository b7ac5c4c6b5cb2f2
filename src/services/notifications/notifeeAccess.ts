import notifee, { AndroidNotificationSetting, AuthorizationStatus } from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { CHANNEL_ID } from './notifeeTriggers';
import type { NotificationAccess } from './Notifications';

/** Android reports `DENIED` also before the first request. */
const PERMISSIONS: Record<AuthorizationStatus, NotificationAccess['permission']> = {
    [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
    [AuthorizationStatus.DENIED]: 'denied',
    [AuthorizationStatus.AUTHORIZED]: 'granted',
    [AuthorizationStatus.PROVISIONAL]: 'granted',
};

export async function getAccess(): Promise<NotificationAccess> {
    const { authorizationStatus, android } = await notifee.getNotificationSettings();
    const isChannelBlocked = await notifee.isChannelBlocked(CHANNEL_ID);
    return {
        permission: isChannelBlocked ? 'denied' : PERMISSIONS[authorizationStatus],
        allowsExactAlarms: android.alarm !== AndroidNotificationSetting.DISABLED,
    };
}

export async function requestPermission(): Promise<void> {
    await notifee.requestPermission({ badge: false });
}

export async function openNotificationSettings(): Promise<void> {
    // notifee opens no settings on iOS.
    if (Platform.OS === 'ios') {
        return Linking.openSettings();
    }
    const isChannelBlocked = await notifee.isChannelBlocked(CHANNEL_ID);
    return notifee.openNotificationSettings(isChannelBlocked ? CHANNEL_ID : undefined);
}

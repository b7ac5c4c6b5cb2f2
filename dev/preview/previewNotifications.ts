import type { Occurrence } from '@/domain/schedules/schedule';
import type { Preview } from './createPreview';
import { getPreviewOption } from './previewOptions';

const LAUNCH_OCCURRENCE_KEY = 'launchOccurrence';

/** Reloads the page as a cold start from a tap on the notification of `occurrence`. */
export function relaunchFromNotification(occurrence: Occurrence): void {
    sessionStorage.setItem(LAUNCH_OCCURRENCE_KEY, JSON.stringify(occurrence));
    location.reload();
}

/** Sets the fake's state before the app launches. Only a fresh installation lacks the permissions. */
export function prepareNotifications({ services: { notifications } }: Preview): void {
    if (getPreviewOption('scenario') !== 'empty') {
        notifications.state.permission = 'granted';
        notifications.state.allowsExactAlarms = true;
    }
    notifications.state.launchOccurrence = JSON.parse(
        sessionStorage.getItem(LAUNCH_OCCURRENCE_KEY) ?? 'null',
    );
    sessionStorage.removeItem(LAUNCH_OCCURRENCE_KEY);
}

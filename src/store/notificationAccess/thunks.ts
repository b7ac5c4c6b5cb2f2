import type { NotificationAccess } from '@/services/notifications/Notifications';
import { triggerRegistrationRequested } from '../schedules/actions';
import type { AppThunk } from '../types';
import type { NotificationProblem } from './slice';

/** Resolves with the access after the request, or with the last known one if reading it fails. */
export function requestNotificationPermission(): AppThunk<Promise<NotificationAccess>> {
    return async (dispatch, getState, { notifications, logger }) => {
        await notifications
            .requestPermission()
            .catch((error) => logger.warn('Requesting the notification permission failed', error));
        dispatch(triggerRegistrationRequested());
        return notifications.getAccess().catch(() => getState().notificationAccess);
    };
}

/** Takes the next step for `problem`. A change in the system's settings is read when the app returns. */
export function resolveNotificationProblem(problem: NotificationProblem): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { notifications, logger }) => {
        const logFailure = (error: unknown) => logger.warn('Opening the system settings failed', error);
        switch (problem) {
            case 'undetermined':
                await dispatch(requestNotificationPermission());
                break;
            case 'denied':
                await notifications.openNotificationSettings().catch(logFailure);
                break;
            case 'registrationFailed':
                dispatch(triggerRegistrationRequested());
                break;
            case 'inexact':
                await notifications.openAlarmSettings().catch(logFailure);
                break;
        }
    };
}

import type { NotificationAccess } from '@/services/notifications/Notifications';
import { triggerRegistrationRequested } from '../schedules/actions';
import type { AppThunk } from '../types';
import type { NotificationProblem } from './slice';

export function requestNotificationPermission(): AppThunk<Promise<NotificationAccess>> {
    return async (dispatch, _getState, { notifications, logger }) => {
        await notifications
            .requestPermission()
            .catch((error) => logger.warn('Requesting the notification permission failed', error));
        dispatch(triggerRegistrationRequested());
        return notifications.getAccess();
    };
}

/** Takes the next step for `problem`. A change in the system's settings is read when the app returns. */
export function resolveNotificationProblem(problem: NotificationProblem): AppThunk {
    return (dispatch, _getState, { notifications }) => {
        switch (problem) {
            case 'undetermined':
                return dispatch(requestNotificationPermission());
            case 'denied':
                return notifications.openNotificationSettings();
            case 'registrationFailed':
                return dispatch(triggerRegistrationRequested());
            case 'inexact':
                return notifications.openAlarmSettings();
        }
    };
}

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { NotificationAccess } from '@/services/notifications/Notifications';

interface NotificationAccessState extends NotificationAccess {
    hasRegistrationFailed: boolean;
}

/** Why a schedule's notification would be missing or late. */
export type NotificationProblem = 'undetermined' | 'denied' | 'registrationFailed' | 'inexact';

/** No problem is shown before the system has reported one. */
const initialState: NotificationAccessState = {
    permission: 'granted',
    allowsExactAlarms: true,
    hasRegistrationFailed: false,
};

const slice = createSlice({
    name: 'notificationAccess',
    initialState,
    reducers: {
        notificationAccessChanged(state, action: PayloadAction<Partial<NotificationAccessState>>) {
            Object.assign(state, action.payload);
        },
    },
    selectors: {
        selectNotificationProblem(state): NotificationProblem | null {
            if (state.permission !== 'granted') {
                return state.permission;
            }
            if (state.hasRegistrationFailed) {
                return 'registrationFailed';
            }
            return state.allowsExactAlarms ? null : 'inexact';
        },
    },
});

export const notificationAccessReducer = slice.reducer;
export const { notificationAccessChanged } = slice.actions;
export const { selectNotificationProblem } = slice.selectors;

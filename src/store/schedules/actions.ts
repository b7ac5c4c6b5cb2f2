import { createAction } from '@reduxjs/toolkit';
import type { Occurrence } from '@/domain/schedules/schedule';

/** The timer, a delivery and a tap can all request the same occurrence. It plays once. */
export const occurrenceRequested = createAction<Occurrence>('schedules/occurrenceRequested');
export const notificationPressed = createAction<Occurrence>('schedules/notificationPressed');
export const triggerRegistrationRequested = createAction('schedules/triggerRegistrationRequested');

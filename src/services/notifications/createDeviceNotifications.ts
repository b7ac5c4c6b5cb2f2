// SKELETON(schedules): not implemented yet.
import type { Notifications } from './Notifications';

export function createDeviceNotifications(): Notifications {
    throw new Error('Not implemented');
}

// SKELETON(schedules): not implemented yet.
import type { Notifications } from '@/services/notifications/Notifications';
import type { FakeContext } from './FakeContext';

export function createFakeNotifications(_context: FakeContext): Notifications {
    return {};
}

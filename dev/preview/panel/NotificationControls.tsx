// SKELETON(schedules): not implemented yet.
import type { Preview } from '../createPreview';

export function NotificationControls(_props: { preview: Preview }) {
    return null;
}

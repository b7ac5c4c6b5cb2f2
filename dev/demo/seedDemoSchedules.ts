// SKELETON(schedules): not implemented yet.
import type { Preview } from '../preview/createPreview';

export async function seedDemoSchedules(_preview: Preview): Promise<void> {}

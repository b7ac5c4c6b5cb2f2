// SKELETON(files): not implemented yet.
import type { Preview } from '../preview/createPreview';

export async function seedDemoFiles(_preview: Preview): Promise<void> {}

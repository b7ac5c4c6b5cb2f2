// SKELETON(browse): not implemented yet.
import type { Preview } from '../preview/createPreview';

export async function seedDemoPlaylists(_preview: Preview): Promise<void> {}

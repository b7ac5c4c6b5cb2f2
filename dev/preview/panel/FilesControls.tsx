// SKELETON(files): not implemented yet.
import type { Preview } from '../createPreview';

export function FilesControls(_props: { preview: Preview }) {
    return null;
}

// SKELETON(library): not implemented yet.
import type { Preview } from '../createPreview';

export function LibraryControls(_props: { preview: Preview }) {
    return null;
}

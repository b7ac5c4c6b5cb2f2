// SKELETON(sync): not implemented yet.
import type { Preview } from '../createPreview';

export function SyncControls(_props: { preview: Preview }) {
    return null;
}

// SKELETON(sharing): not implemented yet.
import type { Preview } from '../createPreview';

export function ShareControls(_props: { preview: Preview }) {
    return null;
}

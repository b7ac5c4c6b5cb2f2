// SKELETON(companions): not implemented yet.
import type { Preview } from '../createPreview';

export function CompanionControls(_props: { preview: Preview }) {
    return null;
}

// SKELETON(lyrics): not implemented yet.
import type { Preview } from '../createPreview';

export function LyricsControls(_props: { preview: Preview }) {
    return null;
}

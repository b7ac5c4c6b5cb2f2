import type { View } from 'react-native';

export type CapturableView = View;

export interface ViewCapture {
    /** Draws the whole of `view`, also any part that is scrolled out of sight, into a PNG file at `path`. */
    captureView(view: CapturableView, path: string): Promise<void>;
}

// SKELETON(lyrics): not implemented yet.
import type { StartListening } from '../types';

export function addLyricsListeners(_startListening: StartListening): void {}

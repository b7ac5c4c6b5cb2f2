// SKELETON(companions): not implemented yet.
import type { StartListening } from '../types';

export function addWatchListeners(_startListening: StartListening): void {}

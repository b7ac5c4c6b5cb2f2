// SKELETON(midi): not implemented yet.
import type { StartListening } from '../types';

export function addMidiRenderListeners(_startListening: StartListening): void {}

// SKELETON(companions): not implemented yet.
import type { StartListening } from '../types';

export function addCompanionListeners(_startListening: StartListening): void {}

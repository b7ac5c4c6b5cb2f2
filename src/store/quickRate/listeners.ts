// SKELETON(history): not implemented yet.
import type { StartListening } from '../types';

export function addQuickRateListeners(_startListening: StartListening): void {}

// SKELETON(sharing): not implemented yet.
import type { StartListening } from '../types';

export function addIncomingShareListeners(_startListening: StartListening): void {}

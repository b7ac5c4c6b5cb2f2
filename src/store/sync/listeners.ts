// SKELETON(sync): not implemented yet.
import type { StartListening } from '../types';

export function addSyncListeners(_startListening: StartListening): void {}

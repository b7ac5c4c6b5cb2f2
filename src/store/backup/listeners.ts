// SKELETON(backup): not implemented yet.
import type { StartListening } from '../types';

export function addBackupListeners(_startListening: StartListening): void {}

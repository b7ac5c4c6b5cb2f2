// SKELETON(files): not implemented yet.
import type { StartListening } from '../types';

export function addFileImportListeners(_startListening: StartListening): void {}

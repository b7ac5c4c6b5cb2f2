// SKELETON(library): not implemented yet.
import type { StartListening } from '../types';

export function addLibraryStarsListeners(_startListening: StartListening): void {}

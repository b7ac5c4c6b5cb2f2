import type { StartListening } from '../types';

export function addBrowseIndexListeners(_startListening: StartListening): void {}

// SKELETON(schedules): not implemented yet.
import type { StartListening } from '../types';

export function addSleepTimerListeners(_startListening: StartListening): void {}

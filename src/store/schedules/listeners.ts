// SKELETON(schedules): not implemented yet.
import type { StartListening } from '../types';

export function addScheduleListeners(_startListening: StartListening): void {}

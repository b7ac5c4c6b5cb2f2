import type { RootState } from '../types';

export function selectQuickRatedCount(state: RootState): number {
    return state.quickRate.steps.filter((step) => step.stars > 0).length;
}

/** False once the last excerpt is done, or something else has replaced the queue. */
export function selectCanContinueQuickRate(state: RootState): boolean {
    return state.queue.playsExcerpts && !state.quickRate.isFinished;
}

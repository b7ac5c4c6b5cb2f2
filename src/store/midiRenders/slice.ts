// SKELETON(midi): not implemented yet.
export const midiRendersReducer = (state: Record<string, never> = {}) => state;

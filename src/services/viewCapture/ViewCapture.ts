// SKELETON(sharing): not implemented yet.
export type ViewCapture = Record<string, never>;

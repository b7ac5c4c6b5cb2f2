// SKELETON(companions): not implemented yet.
export type Companion = Record<string, never>;

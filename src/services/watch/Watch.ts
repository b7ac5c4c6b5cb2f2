// SKELETON(companions): not implemented yet.
export type Watch = Record<string, never>;

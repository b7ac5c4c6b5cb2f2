// SKELETON(sync): not implemented yet.
export type Cloud = Record<string, never>;

// SKELETON(backup): not implemented yet.
export const importExport = {};

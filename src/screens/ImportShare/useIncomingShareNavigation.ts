// SKELETON(sharing): not implemented yet.
/** Shows Import Share when a share link or file is opened. */
export function useIncomingShareNavigation(): void {}

// SKELETON(files): not implemented yet.
/** Shows Files when another app opens an audio file in Starling. */
export function useOpenedFileNavigation(): void {}

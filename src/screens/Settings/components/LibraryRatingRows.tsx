// SKELETON(library): not implemented yet.
export function LibraryRatingRows() {
    return null;
}

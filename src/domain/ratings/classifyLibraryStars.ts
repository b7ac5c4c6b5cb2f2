interface LibraryStarsComparison {
    /** The rating that the library has now. */
    libraryStars: number;
    /** The library's rating when it was last read or written. `undefined` for a track never seen before. */
    lastLibraryStars: number | undefined;
    /** The rating that Starling shows. */
    stars: number;
}

/**
 * Decides what a library's rating means to Starling. A change counts only while Starling still has the
 * library's last value, so it never replaces the user's own change, and a write-back cannot echo.
 */
export function classifyLibraryStars({
    libraryStars,
    lastLibraryStars,
    stars,
}: LibraryStarsComparison): 'initial' | 'change' | 'ignored' {
    if (libraryStars === 0 || libraryStars === lastLibraryStars) {
        return 'ignored';
    }
    if (lastLibraryStars === undefined) {
        return 'initial';
    }
    return stars === lastLibraryStars ? 'change' : 'ignored';
}

export const library = {
    untitledSong: 'Untitled',
    undetermined: {
        title: 'Rate the music on this phone',
        message: 'Starling needs access to your music library to list and play your songs.',
        action: 'Continue',
    },
    denied: {
        title: 'Music library access is off',
        message: 'Allow it in Settings to see your songs here. Imported files work without it.',
    },
    failed: {
        title: "Can't read your music library",
        message: 'Your ratings and playlists are safe.',
    },
    scanning: {
        title: 'Reading your music library',
        starting: 'Looking for songs',
        progress: '%{readCount} of %{totalCount} songs',
    },
    ratingSource: {
        title: 'Default rating source',
        library: 'Library',
        starling: 'Starling',
    },
    writeBack: {
        title: 'Write ratings to library',
        caption: 'New stars also go to the Music app',
        unsupported: "Android's music library has no ratings",
        refused: {
            one: "Saved in Starling, but your music library didn't accept the rating",
            other: "Saved in Starling, but your music library didn't accept %{count} ratings",
        },
    },
};

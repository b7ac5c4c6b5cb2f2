// JavaScript for Automation, which osascript runs. The scripts are constant: data arrives in `argv`.

/** macOS 14 renamed `loved` to `favorited`. Each property is read for all tracks in one Apple event. */
export const READ_TRACKS_SCRIPT = `
function run() {
    const tracks = Application('Music').libraryPlaylists[0].tracks;
    if (tracks.length === 0) return '[]';

    const ids = tracks.persistentID();
    const columns = {};
    for (const name of ['name', 'artist', 'album', 'duration', 'rating', 'ratingKind', 'disliked']) {
        columns[name] = tracks[name]();
    }
    try {
        columns.favorited = tracks.favorited();
    } catch (error) {
        columns.favorited = tracks.loved();
    }
    const isAligned = Object.values(columns).every((column) => column.length === ids.length);
    if (!isAligned || tracks.persistentID().join() !== ids.join()) {
        throw new Error('The library changed while it was read');
    }

    return JSON.stringify(ids.map((persistentID, index) => {
        const row = { persistentID };
        for (const name in columns) row[name] = columns[name][index];
        return row;
    }));
}`;

/** `argv[0]` is a JSON array of `MusicUpdate`. Returns the error message of each failed update, by id. */
export const WRITE_RATINGS_SCRIPT = `
function setFavorited(track, isFavorited) {
    try {
        track.favorited = isFavorited;
    } catch (error) {
        track.loved = isFavorited;
    }
}

function run(argv) {
    const tracks = Application('Music').libraryPlaylists[0].tracks;
    const errors = {};
    for (const { persistentID, rating, love } of JSON.parse(argv[0])) {
        try {
            const [track] = tracks.whose({ persistentID })();
            if (!track) throw new Error('The track is no longer in the library');
            if (rating !== undefined) track.rating = rating;
            // Favorite and dislike are one setting in Music, so the one to set goes last.
            if (love === 'none' || love === 'love') track.disliked = false;
            if (love !== undefined) setFavorited(track, love === 'love');
            if (love === 'dislike') track.disliked = true;
        } catch (error) {
            errors[persistentID] = error.message;
        }
    }
    return JSON.stringify(errors);
}`;

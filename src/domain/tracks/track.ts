import { foldText } from '../text/foldText';
import { NEVER_PLAYED, type PlayStats } from './playStats';

export const TRACK_FORMATS = ['mp3', 'aac', 'm4a', 'wav', 'flac', 'mid'] as const;

export type TrackSource = 'library' | 'file' | 'midi';
export type TrackFormat = (typeof TRACK_FORMATS)[number];

/** What identifies a recording on any device. */
export interface TrackIdentity {
    title: string;
    artist: string | null;
    album: string | null;
    durationMs: number | null;
    /** The id in the platform's streaming catalog. */
    catalogId: string | null;
}

/** The fields that a library scan or a file import provides. */
export interface TrackFields extends TrackIdentity {
    /** Unique on this device and stable across rescans. Queues, playlists and lyrics refer to it. */
    id: string;
    source: TrackSource;
    durationMs: number;
    /** `null` where the system library does not name a format that Starling knows. */
    format: TrackFormat | null;
    libraryPersistentId: string | null;
    /** A path in app storage, or a URL of the system library. `null` for a streaming-catalog track. */
    fileUri: string | null;
    /** A path in app storage, or for a library track the id to pass to `MusicLibrary.getArtworkUrl`. */
    artworkId: string | null;
    albumArtist: string | null;
    genre: string | null;
    year: number | null;
    discNumber: number | null;
    trackNumber: number | null;
    addedAt: number;
    /** The plays that the system library counted. `selectPlayStats` adds Starling's own. */
    libraryPlayStats: PlayStats;
}

export interface Track extends TrackFields {
    /** The key of the track's rating record. Tracks with the same key share a rating. */
    ratingKey: string;
    /** The title at import, once the user has renamed the file. */
    originalTitle: string | null;
    foldedTitle: string;
    foldedArtist: string;
    foldedAlbum: string;
    /** The folded title, artist and album, which a search scans. */
    searchText: string;
}

export type TrackInput = Pick<TrackFields, 'id' | 'source' | 'title' | 'durationMs' | 'addedAt'> &
    Partial<TrackFields>;

/** Starts the id of every track of the system library, including its MIDI files. */
export const LIBRARY_ID_PREFIX = 'library:';

export function isLibraryTrackId(trackId: string): boolean {
    return trackId.startsWith(LIBRARY_ID_PREFIX);
}

/** Returns the rating key of a track that has no persistent id: `title|artist|seconds`, in lower case. */
export function computeFileKey(title: string, artist: string | null, durationMs: number): string {
    return `${title}|${artist ?? ''}|${Math.round(durationMs / 1000)}`.normalize('NFC').toLowerCase();
}

/** Builds a track, computing its rating, sort and search keys once. */
export function createTrack(input: TrackInput): Track {
    const { title, artist = null, album = null, libraryPersistentId = null, durationMs } = input;
    const foldedTitle = foldText(title);
    const foldedArtist = foldText(artist ?? '');
    const foldedAlbum = foldText(album ?? '');
    return {
        id: input.id,
        source: input.source,
        title,
        artist,
        album,
        durationMs,
        libraryPersistentId,
        catalogId: input.catalogId ?? null,
        format: input.format ?? null,
        fileUri: input.fileUri ?? null,
        artworkId: input.artworkId ?? null,
        albumArtist: input.albumArtist ?? null,
        genre: input.genre ?? null,
        year: input.year ?? null,
        discNumber: input.discNumber ?? null,
        trackNumber: input.trackNumber ?? null,
        addedAt: input.addedAt,
        libraryPlayStats: input.libraryPlayStats ?? NEVER_PLAYED,
        ratingKey: libraryPersistentId ?? computeFileKey(title, artist, durationMs),
        originalTitle: null,
        foldedTitle,
        foldedArtist,
        foldedAlbum,
        searchText: [foldedTitle, foldedArtist, foldedAlbum].join(' '),
    };
}

/** Changes the displayed title. The rating key and the identity that other devices see stay as imported. */
export function renameTrack<Renamed extends Track>(track: Renamed, title: string): Renamed {
    const { foldedTitle, searchText } = createTrack({ ...track, title });
    return { ...track, title, foldedTitle, searchText, originalTitle: track.originalTitle ?? track.title };
}

import type { Track } from '../tracks/track';

export interface ImportedTrack extends Track {
    /** The name under which the file was picked, if known. An .lrc file pairs with it. */
    fileName?: string;
}

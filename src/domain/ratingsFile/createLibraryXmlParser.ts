import sax from 'sax';
import { convertToStars } from '../ratings/convertToStars';
import type { Love } from '../ratings/rating';
import { RatingsFileError, type ImportedRating, type RatingsParser } from './ratingsFile';

/** Element depths in `<plist><dict><key>Tracks</key><dict><dict><key>Name</key>`. */
const SECTION_DEPTH = 3;
const TRACK_DEPTH = 4;
const FIELD_DEPTH = 5;

/** No library comes near these. Without them, other XML of the allowed size could exhaust the memory. */
const MAX_DEPTH = 100;
const MAX_FIELD_COUNT = 1000;
const MAX_TEXT_LENGTH = 1e6;

/** The text of each value by its key, and `true` for `<true/>`. */
type TrackFields = Map<string, string | true>;

function getText(fields: TrackFields, key: string): string | null {
    const value = fields.get(key);
    return typeof value === 'string' ? value.trim() || null : null;
}

function getLove(fields: TrackFields): Love {
    if (fields.get('Loved') === true || fields.get('Favorited') === true) {
        return 'love';
    }
    return fields.get('Disliked') === true ? 'dislike' : 'none';
}

function convertTrack(fields: TrackFields): ImportedRating {
    const isInheritedFromAlbum = fields.get('Rating Computed') === true;
    return {
        title: getText(fields, 'Name') ?? '',
        artist: getText(fields, 'Artist'),
        album: getText(fields, 'Album'),
        durationMs: Number(getText(fields, 'Total Time')) || null,
        ratingKey: getText(fields, 'Persistent ID'),
        stars: isInheritedFromAlbum ? 0 : convertToStars(Number(getText(fields, 'Rating'))),
        love: getLove(fields),
    };
}

/** Parses the property list that iTunes and Music export, holding one track at a time. */
export function createLibraryXmlParser(onTrack: (track: ImportedRating) => void): RatingsParser {
    const parser = sax.parser(true, { position: false });
    const fields: TrackFields = new Map();
    let depth = 0;
    let text = '';
    let fieldKey = '';
    let isInTracks = false;
    let hasTracksKey = false;

    parser.onerror = (error) => {
        throw new RatingsFileError('unreadable', `Invalid XML: ${error.message}`);
    };
    parser.ontext = parser.oncdata = (part) => {
        text += part;
    };
    parser.onopentag = () => {
        depth += 1;
        text = '';
    };
    parser.onclosetag = (name) => {
        if (depth === SECTION_DEPTH) {
            isInTracks = name === 'key' && text === 'Tracks';
            hasTracksKey ||= isInTracks;
        } else if (isInTracks && depth === FIELD_DEPTH && name === 'key') {
            fieldKey = text;
        } else if (isInTracks && depth === FIELD_DEPTH) {
            fields.set(fieldKey, name === 'true' ? true : text);
        } else if (isInTracks && depth === TRACK_DEPTH && name === 'dict') {
            onTrack(convertTrack(fields));
            fields.clear();
        }
        depth -= 1;
    };

    return {
        write(chunk) {
            parser.write(chunk);
            if (depth > MAX_DEPTH || fields.size > MAX_FIELD_COUNT || text.length > MAX_TEXT_LENGTH) {
                const message = `Not a library: depth ${depth}, ${fields.size} fields, text length ${text.length}`;
                throw new RatingsFileError('unreadable', message);
            }
        },
        end() {
            parser.close();
            if (!hasTracksKey) {
                throw new RatingsFileError('unreadable', 'The XML has no top-level key "Tracks"');
            }
        },
    };
}

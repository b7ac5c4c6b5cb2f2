import { z } from 'zod/v3';
import { userPlaylistSchema } from '../playlists/userPlaylist';
import { isPortableRating, isRatingKey, type PortableRating } from '../ratings/portableRating';
import { scheduleDefinitionSchema } from '../schedules/schedule';
import { APPEARANCES, AUTOPLAY_MODES, RATING_SOURCES } from '../settings/settings';
import { isSharedItem, isSharedText, type SharedItem } from '../sharing/share';
import { smartPlaylistSchema } from '../smartPlaylists/smartPlaylist';
import { BackupError } from './backup';

export const BACKUP_FORMAT = 'starling-backup';
export const BACKUP_VERSION = 1;

/** Ids index plain objects, as rating keys do. */
const idSchema = z.string().refine(isRatingKey);

/** Parsing `Settings` with it strips those that belong to one installation. */
export const preferencesSchema = z.object({
    autoplay: z.enum(AUTOPLAY_MODES),
    appearance: z.enum(APPEARANCES),
    ratingSource: z.enum(RATING_SOURCES),
    writeToLibrary: z.boolean(),
    findLyricsAutomatically: z.boolean(),
});

/** The part of the first line that every version has. */
export const signatureSchema = z.object({
    format: z.literal(BACKUP_FORMAT),
    version: z.number().int().min(1),
});

export const headerSchema = z.object({
    createdAt: z.number().refine((timestamp) => !Number.isNaN(new Date(timestamp).getTime())),
    preferences: preferencesSchema,
});

const trackReferenceSchema = z.object({
    id: idSchema,
    title: z.string(),
    artist: z.string().nullable(),
    album: z.string().nullable(),
    durationMs: z.number().nullable(),
    catalogId: z.string().nullable(),
});

const playStatsSchema = z.object({ playCount: z.number().int().min(0), lastPlayedAt: z.number().nullable() });

const sharedListSchema = z.object({
    id: idSchema,
    label: z.string().refine(isSharedText),
    receivedAt: z.number(),
    items: z.custom<SharedItem[]>((items) => Array.isArray(items) && items.every(isSharedItem)),
});

function defineLine<Type extends string, Schema extends z.ZodTypeAny>(type: Type, value: Schema) {
    return z.object({ type: z.literal(type), value });
}

/** Each line after the first. */
export const lineSchema = z.discriminatedUnion('type', [
    defineLine(
        'ratings',
        z.custom<unknown[][]>((rows) => Array.isArray(rows) && rows.every(Array.isArray)),
    ),
    defineLine('playlist', userPlaylistSchema.extend({ id: idSchema, trackIds: z.array(idSchema) })),
    defineLine('smartPlaylist', smartPlaylistSchema.extend({ id: idSchema })),
    defineLine('sharedList', sharedListSchema),
    defineLine('schedule', scheduleDefinitionSchema),
    defineLine('lyrics', z.object({ trackId: idSchema, text: z.string() })),
    defineLine('playStats', z.array(z.tuple([idSchema, playStatsSchema]))),
    defineLine('trackReferences', z.array(trackReferenceSchema)),
]);

export type BackupLine = z.infer<typeof lineSchema>;

/** A row has under half the length of the record's JSON, and is compressed that much sooner. */
export function toRatingRow(rating: PortableRating): unknown[] {
    const { trackId, title, artist, album, durationMs, catalogId, starsVersion, loveVersion } = rating;
    return [
        [trackId, title, artist, album, durationMs, catalogId],
        [rating.stars, starsVersion.updatedAt, starsVersion.deviceId],
        [rating.love, loveVersion.updatedAt, loveVersion.deviceId],
        [rating.updatedAt, rating.deviceId],
    ].flat();
}

export function parseRatingRow(row: unknown[]): PortableRating {
    const rating = {
        trackId: row[0],
        title: row[1],
        artist: row[2],
        album: row[3],
        durationMs: row[4],
        catalogId: row[5],
        stars: row[6],
        starsVersion: { updatedAt: row[7], deviceId: row[8] },
        love: row[9],
        loveVersion: { updatedAt: row[10], deviceId: row[11] },
        updatedAt: row[12],
        deviceId: row[13],
    };
    if (!isPortableRating(rating)) {
        throw new BackupError('corrupt', `Invalid rating row with trackId ${String(row[0])}`);
    }
    return rating;
}

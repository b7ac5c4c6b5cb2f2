import { z } from 'zod/v3';
import { isRatingKey } from '../ratings/portableRating';
import { createRating, MAX_STARS, type Rating } from '../ratings/rating';
import { COMPANION_FORMAT_VERSION } from './snapshot';

/** Swift's encoder omits the keys of null values. */
const optionalText = z.string().nullable().default(null);

const timestamp = z
    .number()
    .int()
    .positive()
    .refine((timeMs) => !Number.isNaN(new Date(timeMs).getTime()), 'Outside the range of Date');

const ratingEventSchema = z.object({
    version: z.literal(COMPANION_FORMAT_VERSION),
    id: z.string().regex(/^[\w-]+$/),
    origin: z.enum(['widget', 'watch']),
    updatedAt: timestamp,
    target: z.object({
        ratingKey: z.string().refine(isRatingKey),
        title: z.string(),
        artist: optionalText,
        album: optionalText,
        durationMs: z.number().finite().nullable().default(null),
        catalogId: optionalText,
    }),
    values: z.union([
        z.object({ stars: z.number().int().min(0).max(MAX_STARS) }).strict(),
        z.object({ love: z.enum(['none', 'love']) }).strict(),
    ]),
});

/** One tap on the widget or the watch: the absolute value of one field, for the track that was shown. */
export type RatingEvent = z.infer<typeof ratingEventSchema>;

/** Throws if `json` is not a rating event. */
export function parseRatingEvent(json: string): RatingEvent {
    return ratingEventSchema.parse(JSON.parse(json));
}

/** The record keeps the time of the tap, however late the event arrives. */
export function convertEventToRating(event: RatingEvent, deviceId: string): Rating {
    return createRating(event, { updatedAt: event.updatedAt, deviceId });
}

import { z } from 'zod/v3';
import { LOVE_VALUES, MAX_STARS } from '../ratings/rating';
import { TRACK_FORMATS } from '../tracks/track';

export const MAX_RULE_NUMBER = 99_999;
export const MAX_RULE_TEXT_LENGTH = 200;

const CHOICE_OPERATORS = ['eq', 'neq'] as const;
const NUMBER_OPERATORS = ['gte', 'lte', 'eq', 'neq'] as const;
const TEXT_OPERATORS = ['contains', 'eq', 'neq'] as const;
const DATE_OPERATORS = ['withinDays', 'notWithinDays'] as const;

const wholeNumber = z.number().int().min(0).max(MAX_RULE_NUMBER);

/** Accepts only the valid combinations of field, operator and value. */
export const ruleSchema = z.discriminatedUnion('field', [
    z.object({ field: z.literal('stars'), op: z.enum(NUMBER_OPERATORS), value: wholeNumber.max(MAX_STARS) }),
    z.object({ field: z.literal('love'), op: z.enum(CHOICE_OPERATORS), value: z.enum(LOVE_VALUES) }),
    z.object({
        field: z.enum(['artist', 'album', 'genre']),
        op: z.enum(TEXT_OPERATORS),
        value: z.string().trim().min(1).max(MAX_RULE_TEXT_LENGTH),
    }),
    z.object({ field: z.literal('format'), op: z.enum(CHOICE_OPERATORS), value: z.enum(TRACK_FORMATS) }),
    z.object({ field: z.literal('playCount'), op: z.enum(NUMBER_OPERATORS), value: wholeNumber }),
    z.object({
        field: z.enum(['lastPlayedAt', 'addedAt']),
        op: z.enum(DATE_OPERATORS),
        value: wholeNumber.min(1),
    }),
]);

export type Rule = z.infer<typeof ruleSchema>;
export type RuleField = Rule['field'];
export type RuleOperator = Rule['op'];

/** The operators of each field. The first is the default. */
export const FIELD_OPERATORS = {
    stars: NUMBER_OPERATORS,
    love: CHOICE_OPERATORS,
    artist: TEXT_OPERATORS,
    album: TEXT_OPERATORS,
    genre: TEXT_OPERATORS,
    format: CHOICE_OPERATORS,
    playCount: NUMBER_OPERATORS,
    lastPlayedAt: DATE_OPERATORS,
    addedAt: DATE_OPERATORS,
} satisfies Record<RuleField, readonly RuleOperator[]>;

export const RULE_FIELDS = Object.keys(FIELD_OPERATORS) as RuleField[];

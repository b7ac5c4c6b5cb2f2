import { createId } from '../ids/createId';
import { FIELD_OPERATORS, ruleSchema, type Rule, type RuleField, type RuleOperator } from './rule';
import { criteriaSchema, smartPlaylistSchema, type Criteria, type SmartPlaylist } from './smartPlaylist';

/** A rule as the editor holds it: with its value as typed, and so possibly invalid. */
export interface RuleDraft {
    key: string;
    field: RuleField;
    op: RuleOperator;
    valueText: string;
}

export interface CriteriaDraft extends Omit<Criteria, 'rules' | 'limit'> {
    rules: RuleDraft[];
    limitText: string;
}

export type ValueKind = 'stars' | 'love' | 'text' | 'format' | 'count' | 'days';

export const VALUE_KINDS: Record<RuleField, ValueKind> = {
    stars: 'stars',
    love: 'love',
    artist: 'text',
    album: 'text',
    genre: 'text',
    format: 'format',
    playCount: 'count',
    lastPlayedAt: 'days',
    addedAt: 'days',
};

const DEFAULT_VALUE_TEXTS: Record<ValueKind, string> = {
    stars: '4',
    love: 'love',
    text: '',
    format: 'flac',
    count: '1',
    days: '30',
};
const NUMERIC_KINDS: ValueKind[] = ['stars', 'count', 'days'];

export function createRuleDraft(field: RuleField): RuleDraft {
    return {
        key: createId(),
        field,
        op: FIELD_OPERATORS[field][0],
        valueText: DEFAULT_VALUE_TEXTS[VALUE_KINDS[field]],
    };
}

/** Keeps the operator and the value of `rule` if they also suit `field`. */
export function changeRuleField(rule: RuleDraft, field: RuleField): RuleDraft {
    return VALUE_KINDS[field] === VALUE_KINDS[rule.field]
        ? { ...rule, field }
        : { ...createRuleDraft(field), key: rule.key };
}

export function createCriteriaDraft({
    source,
    match,
    rules,
    sort,
    limit,
    randomSeed,
}: Criteria): CriteriaDraft {
    return {
        source,
        match,
        sort,
        randomSeed,
        rules: rules.map(({ field, op, value }) => ({
            key: createId(),
            field,
            op,
            valueText: String(value),
        })),
        limitText: limit?.toString() ?? '',
    };
}

function parseWholeNumber(text: string): number {
    return /^\d+$/.test(text.trim()) ? Number(text) : NaN;
}

/** Returns `undefined` if the value is invalid. */
export function parseRule({ field, op, valueText }: RuleDraft): Rule | undefined {
    const value = NUMERIC_KINDS.includes(VALUE_KINDS[field]) ? parseWholeNumber(valueText) : valueText;
    return ruleSchema.safeParse({ field, op, value }).data;
}

/** Returns `null` for no limit, and `undefined` if `limitText` is invalid. */
export function parseLimit(limitText: string): number | null | undefined {
    return criteriaSchema.shape.limit.safeParse(limitText.trim() === '' ? null : parseWholeNumber(limitText))
        .data;
}

export function isValidName(name: string): boolean {
    return smartPlaylistSchema.shape.name.safeParse(name).success;
}

/** Returns the criteria for a live preview, which leaves out an invalid rule or limit. */
export function getPreviewCriteria({ rules, limitText, ...choices }: CriteriaDraft): Criteria {
    return {
        ...choices,
        rules: rules.flatMap((rule) => parseRule(rule) ?? []),
        limit: parseLimit(limitText) ?? null,
    };
}

/** Returns `playlist` with the edits applied, or `undefined` if any of them is invalid. */
export function applyDraft(
    playlist: SmartPlaylist,
    name: string,
    draft: CriteriaDraft,
): SmartPlaylist | undefined {
    const { rules, limitText, ...choices } = draft;
    return smartPlaylistSchema.safeParse({
        ...playlist,
        ...choices,
        name,
        rules: rules.map(parseRule),
        limit: parseLimit(limitText),
    }).data;
}

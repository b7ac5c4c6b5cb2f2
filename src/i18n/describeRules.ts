import type { Rule, RuleField, RuleOperator } from '@/domain/smartPlaylists/rule';
import type { Criteria } from '@/domain/smartPlaylists/smartPlaylist';
import { t } from '.';

export function getOperatorLabel(field: RuleField, op: RuleOperator): string {
    const isNumeric = field === 'stars' || field === 'playCount';
    if (isNumeric && (op === 'eq' || op === 'neq')) {
        return t(`playlists.rule.numberOperators.${op}`);
    }
    return t(`playlists.rule.operators.${op}`);
}

function describeRule({ field, op, value }: Rule): string {
    const operator = getOperatorLabel(field, op);
    switch (field) {
        case 'stars':
            return value === 0 && (op === 'eq' || op === 'neq')
                ? t(`playlists.rule.phrases.noStars.${op}`)
                : t('playlists.rule.phrases.stars', { operator, count: value });
        case 'playCount':
            return t('playlists.rule.phrases.playCount', { operator, count: value });
        case 'love':
            return t(`playlists.rule.phrases.love.${op}.${value}`);
        case 'format':
            return t('playlists.rule.phrases.format', {
                operator,
                value: t(`playlists.rule.choices.${value}`),
            });
        case 'lastPlayedAt':
        case 'addedAt':
            return t(`playlists.rule.phrases.${field}.${op}`, {
                period: t('playlists.rule.phrases.period', { count: value }),
            });
        default:
            return t(`playlists.rule.phrases.${field}`, { operator, value });
    }
}

/** Returns "At least 4 stars, not played in 90 days". */
export function describeRules(rules: readonly Rule[], match: Criteria['match']): string {
    const text = rules.map(describeRule).join(t(`playlists.smart.conjunctions.${match}`));
    return text === '' ? t('playlists.smart.noRules') : text.charAt(0).toUpperCase() + text.slice(1);
}

import type { Rule, RuleField, RuleOperator } from '@/domain/smartPlaylists/rule';
import type { Criteria } from '@/domain/smartPlaylists/smartPlaylist';
import { t } from '.';

export function getOperatorLabel(field: RuleField, op: RuleOperator): string {
    const isNumeric = field === 'stars' || field === 'playCount';
    if (isNumeric && (op === 'eq' || op === 'neq')) {
        return t(op === 'eq' ? 'playlists.rule.exactly' : 'playlists.rule.otherThan');
    }
    return t(`playlists.rule.operators.${op}`);
}

function describeValue({ field, value }: Rule): string {
    switch (field) {
        case 'stars':
        case 'playCount':
            return String(value);
        case 'love':
        case 'format':
            return t(`playlists.rule.choices.${value}`);
        case 'lastPlayedAt':
        case 'addedAt':
            return `${value} ${t('playlists.rule.dayUnit', { count: value })}`;
        default:
            return `“${value}”`;
    }
}

/** Returns "Stars at least 4 and play count at most 3". */
export function describeRules(rules: readonly Rule[], match: Criteria['match']): string {
    const descriptions = rules.map((rule, index) => {
        const fieldLabel = t(`playlists.rule.fields.${rule.field}`);
        const subject = index === 0 ? fieldLabel : fieldLabel.toLowerCase();
        return `${subject} ${getOperatorLabel(rule.field, rule.op)} ${describeValue(rule)}`;
    });
    return descriptions.join(t(`playlists.smart.conjunctions.${match}`)) || t('playlists.smart.noRules');
}

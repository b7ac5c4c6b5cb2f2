import {
    applyDraft,
    changeRuleField,
    createCriteriaDraft,
    createRuleDraft,
    parseLimit,
    parseRule,
} from './draft';
import { FIELD_OPERATORS, RULE_FIELDS } from './rule';
import { createSmartPlaylist } from './smartPlaylist';
import { TEMPLATE_NAMES, TEMPLATES } from './templates';

test.each([
    ['', null],
    [' 25 ', 25],
    ['1', 1],
    ['1000', 1000],
    ['0', undefined],
    ['1001', undefined],
    ['2.5', undefined],
    ['1e2', undefined],
])('the limit "%s" parses as %s', (limitText, expectedLimit) => {
    expect(parseLimit(limitText)).toBe(expectedLimit);
});

test.each(RULE_FIELDS)('every operator offered for %s makes a valid rule', (field) => {
    const rule = createRuleDraft(field);
    const parsedOperators = FIELD_OPERATORS[field].map(
        (op) => parseRule({ ...rule, op, valueText: rule.valueText || 'text' })?.op,
    );

    expect(parsedOperators).toEqual(FIELD_OPERATORS[field]);
});

test('an operator of another field is invalid', () => {
    expect(parseRule({ ...createRuleDraft('stars'), op: 'contains' })).toBeUndefined();
});

test('an artist named with digits stays text', () => {
    expect(parseRule({ ...createRuleDraft('artist'), valueText: '311' })?.value).toBe('311');
});

test('changing between text fields keeps the typed text', () => {
    expect(changeRuleField({ ...createRuleDraft('artist'), valueText: 'sun' }, 'album').valueText).toBe(
        'sun',
    );
});

test('changing to another kind of field resets the operator and the value', () => {
    expect(changeRuleField(createRuleDraft('stars'), 'addedAt')).toMatchObject({
        op: 'withinDays',
        valueText: '30',
    });
});

test.each(TEMPLATE_NAMES)('the template %s is unchanged by a pass through the editor', (templateName) => {
    const playlist = createSmartPlaylist('Test', TEMPLATES[templateName]);

    expect(applyDraft(playlist, playlist.name, createCriteriaDraft(playlist))).toEqual(playlist);
});

import type { Rule } from '@/domain/smartPlaylists/rule';
import { LOVED_RULE, TOP_RATED_RULE } from '@/domain/smartPlaylists/templates';
import { describeRules } from './describeRules';

test.each<[string, Rule]>([
    ['Exactly 1 star', { field: 'stars', op: 'eq', value: 1 }],
    ['No stars yet', { field: 'stars', op: 'eq', value: 0 }],
    ['Not disliked', { field: 'love', op: 'neq', value: 'dislike' }],
    ['Artist contains “Fern”', { field: 'artist', op: 'contains', value: 'Fern' }],
    ['Format is not MIDI', { field: 'format', op: 'neq', value: 'mid' }],
    ['At most 3 plays', { field: 'playCount', op: 'lte', value: 3 }],
    ['Not played in 90 days', { field: 'lastPlayedAt', op: 'notWithinDays', value: 90 }],
    ['Added in the last 24 hours', { field: 'addedAt', op: 'withinDays', value: 1 }],
])('a rule reads "%s"', (expectedText, rule) => {
    expect(describeRules([rule], 'all')).toBe(expectedText);
});

test('"any" joins rules with "or"', () => {
    expect(describeRules([TOP_RATED_RULE, LOVED_RULE], 'any')).toBe('At least 4 stars or has a heart');
});

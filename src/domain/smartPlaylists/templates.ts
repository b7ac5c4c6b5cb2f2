import type { Rule } from './rule';
import type { Criteria } from './smartPlaylist';

export const UNRATED_RULE: Rule = { field: 'stars', op: 'eq', value: 0 };
export const TOP_RATED_RULE: Rule = { field: 'stars', op: 'gte', value: 4 };
export const LOVED_RULE: Rule = { field: 'love', op: 'eq', value: 'love' };

export const TEMPLATE_NAMES = ['topRated', 'unrated', 'loved', 'forgottenFavorites'] as const;

export type TemplateName = (typeof TEMPLATE_NAMES)[number];

export const TEMPLATES: Record<TemplateName, Pick<Criteria, 'rules' | 'sort' | 'limit'>> = {
    topRated: { rules: [TOP_RATED_RULE], sort: 'rating', limit: null },
    unrated: { rules: [UNRATED_RULE], sort: 'added', limit: null },
    loved: { rules: [LOVED_RULE], sort: 'title', limit: null },
    forgottenFavorites: {
        rules: [TOP_RATED_RULE, { field: 'lastPlayedAt', op: 'notWithinDays', value: 90 }],
        sort: 'random',
        limit: 100,
    },
};

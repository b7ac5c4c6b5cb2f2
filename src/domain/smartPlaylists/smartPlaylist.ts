import { z } from 'zod/v3';
import { SOURCE_FILTERS } from '../browse/sourceFilter';
import { createId } from '../ids/createId';
import { userPlaylistSchema } from '../playlists/userPlaylist';
import { ruleSchema } from './rule';

export const MATCH_MODES = ['all', 'any'] as const;
export const SMART_PLAYLIST_SORTS = ['rating', 'title', 'added', 'lastPlayed', 'random'] as const;
export const MAX_TRACK_LIMIT = 1000;
export const MAX_RULE_COUNT = 50;

/** The part of a smart playlist that decides its tracks and their order. */
export const criteriaSchema = z.object({
    source: z.enum(SOURCE_FILTERS),
    match: z.enum(MATCH_MODES),
    rules: z.array(ruleSchema).max(MAX_RULE_COUNT),
    sort: z.enum(SMART_PLAYLIST_SORTS),
    limit: z.number().int().min(1).max(MAX_TRACK_LIMIT).nullable(),
    /** Decides the random order, which therefore holds until the seed is replaced. */
    randomSeed: z.string(),
});

export const smartPlaylistSchema = userPlaylistSchema.merge(criteriaSchema);

export type Criteria = z.infer<typeof criteriaSchema>;
export type SmartPlaylist = z.infer<typeof smartPlaylistSchema>;

/** The criteria that `criteria` omits match every track and sort by title. */
export function createSmartPlaylist(name: string, criteria: Partial<Criteria>): SmartPlaylist {
    return {
        id: createId(),
        name,
        createdAt: Date.now(),
        source: 'both',
        match: 'all',
        rules: [],
        sort: 'title',
        limit: null,
        randomSeed: createId(),
        ...criteria,
    };
}

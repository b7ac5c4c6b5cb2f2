import type { Share, SharedItem } from '@/domain/sharing/share';
import { DEMO_ALBUMS } from './demoAlbums';

const STAR_CYCLE = [5, 4, 4, 3];

const MISSING_ITEMS: SharedItem[] = [
    { title: 'Paper Lanterns', artist: 'June Atlas', stars: 5, love: 'love' },
    { title: 'Северный ветер', artist: 'Белые ночи', stars: 4, love: 'none' },
];

const OWNED_ITEMS = DEMO_ALBUMS.flatMap(({ artist, titles }) =>
    titles.slice(0, 3).map((title) => ({ title, artist })),
).map((song, index): SharedItem => ({
    ...song,
    stars: STAR_CYCLE[index % STAR_CYCLE.length] ?? 0,
    love: index % 8 === 0 ? 'love' : 'none',
}));

/** A friend's ratings: three songs of each demo album, and two that the demo library lacks. */
export const DEMO_SHARE: Share = {
    label: "Maya's summer picks",
    items: [...OWNED_ITEMS, ...MISSING_ITEMS].sort((left, right) => right.stars - left.stars),
};

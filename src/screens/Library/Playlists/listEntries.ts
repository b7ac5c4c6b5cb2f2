import type { PlaylistSummary } from '@/domain/playlists/playlistReference';
import { TEMPLATE_NAMES, type TemplateName } from '@/domain/smartPlaylists/templates';
import type { CreatableKind } from './useCreateActions';

type PlaylistKind = PlaylistSummary['kind'];

export type ListEntry =
    | { type: 'heading'; kind: PlaylistKind }
    | { type: 'playlist'; playlist: PlaylistSummary }
    | { type: 'template'; templateName: TemplateName }
    | { type: 'create'; kind: CreatableKind };

const SECTION_KINDS: PlaylistKind[] = ['smart', 'user', 'library', 'shared'];

/** What a section offers while it has no playlist. */
const EMPTY_SECTION_ENTRIES: Record<PlaylistKind, ListEntry[]> = {
    smart: TEMPLATE_NAMES.map((templateName) => ({ type: 'template', templateName })),
    user: [{ type: 'create', kind: 'user' }],
    library: [],
    shared: [{ type: 'create', kind: 'shared' }],
};

/** Lists the rows of the Playlists tab: one section for each kind of playlist. */
export function listEntries(playlists: readonly PlaylistSummary[], isSearching: boolean): ListEntry[] {
    return SECTION_KINDS.flatMap((kind): ListEntry[] => {
        const playlistEntries = playlists
            .filter((playlist) => playlist.kind === kind)
            .map((playlist): ListEntry => ({ type: 'playlist', playlist }));
        const entries =
            playlistEntries.length > 0 || isSearching ? playlistEntries : EMPTY_SECTION_ENTRIES[kind];
        return entries.length > 0 ? [{ type: 'heading', kind }, ...entries] : [];
    });
}

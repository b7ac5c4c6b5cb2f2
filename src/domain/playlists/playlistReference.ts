/** Names a playlist of any kind: the system library's, the user's own, a smart playlist or a shared list. */
export interface PlaylistReference {
    kind: 'library' | 'user' | 'smart' | 'shared';
    id: string;
}

export interface PlaylistSummary extends PlaylistReference {
    name: string;
}

// SKELETON(browse): not implemented yet.
export type LibraryTabParams = { Songs: undefined; Files: undefined };

export interface SmartPlaylistEditorParams {
    smartPlaylistId?: string;
}

// SKELETON(sharing): not implemented yet.
export function SharedListPage(_props: { sharedListId: string }) {
    return null;
}

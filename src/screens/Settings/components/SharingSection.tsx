// SKELETON(sharing): not implemented yet.
export function SharingSection() {
    return null;
}

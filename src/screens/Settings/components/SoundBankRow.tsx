// SKELETON(midi): not implemented yet.
export function SoundBankRow() {
    return null;
}

// SKELETON(midi): not implemented yet.
export function MidiSettingsScreen() {
    return null;
}

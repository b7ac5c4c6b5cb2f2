// SKELETON(lead): not implemented yet.
export function LicensesScreen() {
    return null;
}

// SKELETON(backup): not implemented yet.
import type { AppThunk } from '../types';

/** Restores the automatic backup if storage was empty or had a corrupt row. */
export function recoverFromBackup(): AppThunk<Promise<void>> {
    return async () => undefined;
}

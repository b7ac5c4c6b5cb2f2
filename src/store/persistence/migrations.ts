import type { StoredState } from './rows';

/** Returns the state in the next format. It must not mutate `state`. */
export type Migration = (state: StoredState) => StoredState;

/** `MIGRATIONS[0]` converts storage version 1 to version 2, and so on. */
export const MIGRATIONS: readonly Migration[] = [];

const FIRST_VERSION = 1;

export class NewerStorageVersionError extends Error {}

export function getStorageVersion(migrations: readonly Migration[]): number {
    return FIRST_VERSION + migrations.length;
}

export function migrateState(state: StoredState, migrations: readonly Migration[]): StoredState {
    const storedVersion = Number(state._persist?.version ?? FIRST_VERSION);
    const currentVersion = getStorageVersion(migrations);
    if (storedVersion > currentVersion) {
        throw new NewerStorageVersionError(
            `Storage version ${storedVersion} is newer than the supported version ${currentVersion}`,
        );
    }
    return migrations
        .slice(storedVersion - FIRST_VERSION)
        .reduce((migrated, migrate) => migrate(migrated), state);
}

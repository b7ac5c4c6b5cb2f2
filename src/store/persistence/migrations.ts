import { parseRowKey, type StoredState } from './rows';

/** Returns the state in the next format. It must not mutate `state`. */
export type Migration = (state: StoredState) => StoredState;

/** `MIGRATIONS[0]` converts storage version 1 to version 2, and so on. */
export const MIGRATIONS: readonly Migration[] = [];

const FIRST_VERSION = 1;

/** The version is in the key of its row, so that a corrupt value can neither hide nor change it. */
const VERSION_KEY = /^version\/\d+$/;

export class NewerStorageVersionError extends Error {}

export function getStorageVersion(migrations: readonly Migration[]): number {
    return FIRST_VERSION + migrations.length;
}

export function isVersionKey(key: string): boolean {
    return VERSION_KEY.test(key);
}

/** After a migration, the row of the old version is removed in a later transaction, so the greatest counts. */
export function getStoredVersion(keys: readonly string[]): number {
    const versions = keys.filter(isVersionKey).map((key) => Number(parseRowKey(key).entryKey));
    return Math.max(FIRST_VERSION, ...versions);
}

export function migrateState(
    state: StoredState,
    storedVersion: number,
    migrations: readonly Migration[],
): StoredState {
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

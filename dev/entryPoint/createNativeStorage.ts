interface StorageEntry {
    key: string;
    value: string;
}

/** A fake of AsyncStorage's native module, whose one database is `rows`. */
export function createNativeStorage(rows: Map<string, string>) {
    return {
        getKeys: async () => [...rows.keys()],
        getValues: async (_databaseName: string, keys: string[]) =>
            keys.map((key) => ({ key, value: rows.get(key) ?? null })),
        setValues: async (_databaseName: string, entries: StorageEntry[]) =>
            entries.forEach(({ key, value }) => rows.set(key, value)),
        removeValues: async (_databaseName: string, keys: string[]) =>
            keys.forEach((key) => rows.delete(key)),
    };
}

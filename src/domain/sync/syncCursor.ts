import { isFileOfDevice, type SyncFileStatus } from './syncFile';

/** Compaction starts once a device has this many small files. */
export const COMPACTION_FILE_COUNT = 20;
/** About 100 KB. The limit is not in bytes, because some providers report no sizes. */
export const MAX_SMALL_FILE_RECORD_COUNT = 300;

/** A file that was merged or rejected. It is read again only if its size changes. */
export interface CursorEntry {
    name: string;
    /** In bytes, or 0 if the provider does not report it. */
    size: number;
    recordCount: number;
    status: SyncFileStatus;
}

/** The files that have arrived. A timestamp would miss an offline rating, which arrives late. */
export type SyncCursor = readonly CursorEntry[];

/** A difference rather than a new cursor, because a push and a pull can overlap. */
export interface CursorChange {
    addedEntries: CursorEntry[];
    removedNames: string[];
}

export function applyCursorChange(cursor: SyncCursor, change: CursorChange): CursorEntry[] {
    const replacedNames = new Set([...change.removedNames, ...change.addedEntries.map(({ name }) => name)]);
    return [...cursor.filter(({ name }) => !replacedNames.has(name)), ...change.addedEntries];
}

function listOwnFiles(cursor: SyncCursor, deviceId: string): CursorEntry[] {
    return cursor.filter(({ name, status }) => status === 'valid' && isFileOfDevice(name, deviceId));
}

/** Lists the small files of `deviceId`, or nothing while they are too few to compact. */
export function listCompactableFiles(cursor: SyncCursor, deviceId: string): CursorEntry[] {
    const smallFiles = listOwnFiles(cursor, deviceId).filter(
        ({ recordCount }) => recordCount <= MAX_SMALL_FILE_RECORD_COUNT,
    );
    return smallFiles.length >= COMPACTION_FILE_COUNT ? smallFiles : [];
}

/** Tells whether the `change` of a pull shows that a file of `deviceId` was deleted or damaged. */
export function hasLostOwnFile(cursor: SyncCursor, change: CursorChange, deviceId: string): boolean {
    const intactFiles = listOwnFiles(applyCursorChange(cursor, change), deviceId);
    const intactNames = new Set(intactFiles.map(({ name }) => name));
    return listOwnFiles(cursor, deviceId).some(({ name }) => !intactNames.has(name));
}

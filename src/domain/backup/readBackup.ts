import type { ProgressOptions } from '../files/fileChunks';
import type { ReadableFile } from '../files/readableFile';
import { assertBackupRatingCount, assertBackupSize, BackupError, type Backup } from './backup';
import {
    BACKUP_VERSION,
    headerSchema,
    lineSchema,
    parseRatingRow,
    signatureSchema,
    type BackupLine,
} from './backupFormat';
import { readBackupLines } from './readBackupLines';

function parseHeader(header: unknown): Backup {
    const version = signatureSchema.safeParse(header).data?.version;
    if (version === undefined) {
        throw new BackupError('notBackup', 'The first line lacks a valid format and version');
    }
    if (version > BACKUP_VERSION) {
        throw new BackupError('newerVersion', `version ${version} is newer than ${BACKUP_VERSION}`);
    }
    return {
        ...headerSchema.parse(header),
        ratings: [],
        playlists: [],
        smartPlaylists: [],
        sharedLists: [],
        schedules: [],
        lyrics: [],
        playStats: [],
        trackReferences: [],
    };
}

/** A long list is written as consecutive parts with one id. */
function addListPart<List extends { id: string }>(
    lists: List[],
    part: List,
    getItems: (list: List) => unknown[],
): void {
    const lastList = lists[lists.length - 1];
    if (lastList?.id === part.id) {
        getItems(lastList).push(...getItems(part));
    } else {
        lists.push(part);
    }
}

function addLine(backup: Backup, { type, value }: BackupLine): void {
    switch (type) {
        case 'ratings':
            backup.ratings.push(...value.map(parseRatingRow));
            assertBackupRatingCount(backup.ratings.length);
            break;
        case 'playlist':
            addListPart(backup.playlists, value, (playlist) => playlist.trackIds);
            break;
        case 'smartPlaylist':
            backup.smartPlaylists.push(value);
            break;
        case 'sharedList':
            addListPart(backup.sharedLists, value, (list) => list.items);
            break;
        case 'schedule':
            backup.schedules.push(value);
            break;
        case 'lyrics':
            backup.lyrics.push(value);
            break;
        case 'playStats':
            backup.playStats.push(...value);
            break;
        case 'trackReferences':
            backup.trackReferences.push(...value);
            break;
    }
}

/** Reads and validates the whole file. Rejects with a `BackupError` if any part of it is invalid. */
export async function readBackup(file: ReadableFile, options: ProgressOptions = {}): Promise<Backup> {
    assertBackupSize(file.size);
    let backup: Backup | undefined;
    await readBackupLines(file, options, (line) => {
        if (backup) {
            addLine(backup, lineSchema.parse(JSON.parse(line)));
        } else {
            backup = parseHeader(JSON.parse(line));
        }
    });
    if (!backup) {
        throw new BackupError('corrupt', `${file.name} has no lines`);
    }
    return backup;
}

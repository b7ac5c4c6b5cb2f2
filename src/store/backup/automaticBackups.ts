import { BACKUP_EXTENSION, BackupError, type Backup } from '@/domain/backup/backup';
import { encodeBackup } from '@/domain/backup/encodeBackup';
import { readBackup } from '@/domain/backup/readBackup';
import type { FileSystem } from '@/services/fileSystem/FileSystem';
import { withTemporaryPath } from '@/services/fileSystem/temporaryFiles';
import { writeChunks } from '@/services/fileSystem/writeChunks';
import type { Logger } from '@/services/logger/Logger';

/** Android's backup rules name this directory. */
const BACKUP_DIRECTORY = 'backups';
const BACKUP_FILE_NAME = new RegExp(`^\\d+\\.${BACKUP_EXTENSION}$`);
const KEPT_BACKUP_COUNT = 3;

export function getBackupPath(sequenceNumber: number): string {
    return `${BACKUP_DIRECTORY}/${sequenceNumber}.${BACKUP_EXTENSION}`;
}

/** Newest first. */
async function listSequenceNumbers(fileSystem: FileSystem): Promise<number[]> {
    const files = await fileSystem.listFiles(BACKUP_DIRECTORY);
    return files
        .filter(({ name }) => BACKUP_FILE_NAME.test(name))
        .map(({ name }) => parseInt(name, 10))
        .sort((left, right) => right - left);
}

/** Writes the next numbered file whole or not at all, and only then deletes the oldest. */
export async function addAutomaticBackup(fileSystem: FileSystem, backup: Backup): Promise<void> {
    const sequenceNumbers = await listSequenceNumbers(fileSystem);
    await withTemporaryPath(fileSystem, async (temporaryPath) => {
        await writeChunks(fileSystem, temporaryPath, encodeBackup(backup));
        await fileSystem.moveFile(temporaryPath, getBackupPath((sequenceNumbers[0] ?? 0) + 1));
    });
    for (const sequenceNumber of sequenceNumbers.slice(KEPT_BACKUP_COUNT - 1)) {
        await fileSystem.deleteFile(getBackupPath(sequenceNumber));
    }
}

/**
 * Resolves with the newest intact backup, or `null` if there is none. Rejects if a later attempt could read
 * a newer one: after a failed read, or once the app is updated.
 */
export async function readAutomaticBackup(fileSystem: FileSystem, logger: Logger): Promise<Backup | null> {
    for (const path of (await listSequenceNumbers(fileSystem)).map(getBackupPath)) {
        try {
            return await readBackup(await fileSystem.openFile(path));
        } catch (error) {
            if (!(error instanceof BackupError) || error.reason === 'newerVersion') {
                throw error;
            }
            logger.warn(`Skipping the corrupt backup at path ${path}`, error);
        }
    }
    return null;
}

import { assertAudioFileSize, ImportRefusedError } from '@/domain/files/importRefusal';
import type { ExternalFile, FileSystem } from '@/services/fileSystem/FileSystem';

/** An import leaves this much space free, so that ratings can still be saved. */
const RESERVED_BYTE_COUNT = 20 * 1024 ** 2;

async function assertFreeSpace(fileSystem: FileSystem, byteCount: number): Promise<void> {
    if (byteCount + RESERVED_BYTE_COUNT > (await fileSystem.getFreeByteCount())) {
        throw new ImportRefusedError('diskFull');
    }
}

/** Rejects with `ImportRefusedError` above 2 GB or on a full disk. It checks twice: `file.size` may be unknown. */
export async function copyWithinLimits(
    fileSystem: FileSystem,
    file: ExternalFile,
    path: string,
): Promise<void> {
    assertAudioFileSize(file.size ?? 0);
    await assertFreeSpace(fileSystem, file.size ?? 0);
    try {
        await fileSystem.copyExternalFile(file, path);
    } finally {
        await assertFreeSpace(fileSystem, 0);
    }
    assertAudioFileSize((await fileSystem.openFile(path)).size);
}

import { createId } from '@/domain/ids/createId';
import { addRequestTimeout } from './addRequestTimeout';
import type { SyncDirectory } from './SyncDirectory';

/** Lists `directory`, then writes and deletes a probe file. Rejects with the first failure. */
export async function verifyDirectoryAccess(directory: SyncDirectory): Promise<void> {
    const { listFiles, writeFile, deleteFile } = addRequestTimeout(directory);
    const probeName = `starling_probe_${createId()}.json`;
    await listFiles();
    await writeFile(probeName, '{}');
    await deleteFile(probeName);
}

import path from 'node:path';
import { describeSyncDirectory } from '@dev/testing/describeSyncDirectory';
import { setUpTemporaryDirectories } from '@dev/testing/temporaryDirectories';
import { createNodeDirectory } from './createNodeDirectory';

const createDirectory = setUpTemporaryDirectories();

describeSyncDirectory('a local directory', async () => createNodeDirectory(createDirectory()));

test('a missing directory is reported as lost, not as empty', async () => {
    const directory = createNodeDirectory(path.join(createDirectory(), 'missing'));

    await expect(directory.listFiles()).rejects.toMatchObject({ problem: 'accessLost' });
});

import { describeSyncDirectory } from '@dev/testing/describeSyncDirectory';
import {
    startWebDavServer,
    WEBDAV_LOGIN,
    WEBDAV_SERVER_NAMES,
    type WebDavServer,
} from '@dev/testing/startWebDavServer';
import { createId } from '@/domain/ids/createId';
import { parseWebDavAddress } from '@/domain/sync/parseWebDavAddress';
import { createWebDavDirectory, type WebDavDirectory } from './createWebDavDirectory';

function openCollection(address: string, password = WEBDAV_LOGIN.password): WebDavDirectory {
    const url = String(parseWebDavAddress(address).url);
    return createWebDavDirectory({ kind: 'webDav', url, username: WEBDAV_LOGIN.username }, password);
}

describe.each(WEBDAV_SERVER_NAMES)('%s', (serverName) => {
    let server: WebDavServer;

    async function createCollection(name: string): Promise<WebDavDirectory> {
        const directory = openCollection(server.url + name);
        await directory.createCollection();
        return directory;
    }

    beforeAll(async () => {
        server = await startWebDavServer(serverName);
    });

    afterAll(() => server.stopServer());

    describeSyncDirectory('a collection', () => createCollection(`Música & ${createId()}`));

    test('connecting to an existing collection keeps its files', async () => {
        await (await createCollection('existing')).writeFile('a.json', '{}');

        const directory = await createCollection('existing');

        expect(await directory.readFile('a.json')).toBe('{}');
    });

    test('a subcollection is not listed', async () => {
        const directory = await createCollection('parent');
        await createCollection('parent/child');

        expect(await directory.listFiles()).toEqual([]);
    });

    test('a wrong password is reported as unauthorized', async () => {
        await expect(openCollection(server.url, 'wrong').listFiles()).rejects.toMatchObject({
            problem: 'unauthorized',
        });
    });

    test('a missing collection is reported as lost, not as empty', async () => {
        await expect(openCollection(`${server.url}missing`).listFiles()).rejects.toMatchObject({
            problem: 'accessLost',
        });
    });

    test('a collection without a parent is not created', async () => {
        await expect(createCollection('missing/child')).rejects.toMatchObject({ problem: 'accessLost' });
    });
});

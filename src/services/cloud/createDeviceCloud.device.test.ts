import { pickDirectory, releaseLongTermAccess } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import type { DirectoryLocation, WebDavLocation } from '@/domain/sync/syncLocation';
import NativeCloudDirectory from '@/specs/NativeCloudDirectory';
import { createDeviceCloud } from './createDeviceCloud';

const mockKeystore = new Map<string, string>();

jest.mock('expo-secure-store', () => ({
    getItemAsync: async (key: string) => mockKeystore.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => mockKeystore.set(key, value),
    deleteItemAsync: async (key: string) => mockKeystore.delete(key),
}));
jest.mock('@react-native-documents/picker', () => ({
    errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED', IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS' },
    isErrorWithCode: (error: object) => 'code' in error,
    pickDirectory: jest.fn(),
    releaseLongTermAccess: jest.fn(),
}));
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
    const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
    const cloudDirectory = {
        getDirectoryName: async () => 'Ratings',
        listFiles: jest.fn(),
        readFile: jest.fn(),
    };
    return {
        ...registry,
        getEnforcing: (name: string) =>
            name === 'NativeCloudDirectory' ? cloudDirectory : registry.getEnforcing(name),
    };
});

const DIRECTORY: DirectoryLocation = { kind: 'directory', reference: 'reference', name: 'Ratings' };
const SERVER: WebDavLocation = { kind: 'webDav', url: 'https://dav.invalid/ratings/', username: 'zoë' };
const EMPTY_COLLECTION = `<multistatus xmlns="DAV:"><response><href>/ratings/</href><propstat>
    <prop><resourcetype><collection/></resourcetype></prop><status>HTTP/1.1 200 OK</status>
    </propstat></response></multistatus>`;

const cloud = createDeviceCloud();
const fetchMock = jest.spyOn(globalThis, 'fetch');

function respondWith(status: number, body = ''): void {
    fetchMock.mockImplementation(async () => new Response(body, { status }));
}

beforeEach(() => {
    mockKeystore.clear();
    jest.clearAllMocks();
    respondWith(207, EMPTY_COLLECTION);
});

describe('a picked directory', () => {
    test('its reference is the bookmark on iOS and the tree URI on Android', async () => {
        const picked = {
            uri: 'uri',
            bookmark: 'bookmark',
            bookmarkStatus: 'success',
        };
        jest.mocked(pickDirectory).mockResolvedValue(picked);

        expect(await cloud.pickDirectory()).toEqual({
            ...DIRECTORY,
            reference: Platform.OS === 'ios' ? 'bookmark' : 'uri',
        });
    });

    test.each([
        ['cancelling the picker', 'OPERATION_CANCELED'],
        ['opening the picker twice', 'ASYNC_OP_IN_PROGRESS'],
    ])('%s is no error', async (_name, code) => {
        jest.mocked(pickDirectory).mockRejectedValue({ code });

        expect(await cloud.pickDirectory()).toBeNull();
    });

    test.each([
        ['access_lost', 'accessLost'],
        ['quota_exceeded', 'quotaExceeded'],
        ['io_error', 'refused'],
    ])('the native code %s becomes %s', async (code, problem) => {
        jest.mocked(NativeCloudDirectory.listFiles).mockRejectedValue({ code });
        const cloudStore = await cloud.openStore(DIRECTORY, 'phone');

        expect(await cloudStore.getStatus()).toBe(problem);
    });

    test('only Android has a permission to release', async () => {
        await cloud.releaseLocation(DIRECTORY);

        expect(releaseLongTermAccess).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
    });
});

describe('a WebDAV server', () => {
    test('later requests carry the saved login in UTF-8, and no cookies', async () => {
        await cloud.connectWebDav(SERVER, 'пароль');

        await (await cloud.openStore(SERVER, 'phone')).pullRatings([]);

        expect(fetchMock.mock.lastCall?.[1]).toMatchObject({
            credentials: 'omit',
            headers: { Authorization: `Basic ${Buffer.from('zoë:пароль').toString('base64')}` },
        });
    });

    test.each([
        [401, 'unauthorized'],
        [403, 'accessLost'],
        [503, 'refused'],
        [507, 'quotaExceeded'],
    ])('status %d is reported as %s, and saves no password', async (status, problem) => {
        respondWith(status);

        await expect(cloud.connectWebDav(SERVER, 'secret')).rejects.toMatchObject({ problem });
        expect(mockKeystore.size).toBe(0);
    });

    test('a web page at the address is refused', async () => {
        respondWith(200, '<html><body>Log in</body></html>');

        await expect(cloud.connectWebDav(SERVER, 'secret')).rejects.toMatchObject({ problem: 'refused' });
    });

    test('the password of one server is not used for another', async () => {
        await cloud.connectWebDav(SERVER, 'secret');

        await expect(
            cloud.openStore({ ...SERVER, url: 'https://other.invalid/' }, 'phone'),
        ).rejects.toMatchObject({
            problem: 'unauthorized',
        });
    });

    test('releasing the location deletes its password', async () => {
        await cloud.connectWebDav(SERVER, 'secret');

        await cloud.releaseLocation(SERVER);

        expect(mockKeystore.size).toBe(0);
    });
});

import { Platform } from 'react-native';
import { check, request } from 'react-native-permissions';
import { createDeviceLibraryPermission } from './createDeviceLibraryPermission';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

const PERMISSIONS_BY_VERSION: { version: string | number; expected: string }[] =
    Platform.OS === 'ios'
        ? [{ version: '26.0', expected: 'ios.permission.MEDIA_LIBRARY' }]
        : [
              { version: 32, expected: 'android.permission.READ_EXTERNAL_STORAGE' },
              { version: 33, expected: 'android.permission.READ_MEDIA_AUDIO' },
          ];

test.each(PERMISSIONS_BY_VERSION)('version $version requests $expected', async ({ version, expected }) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

    await createDeviceLibraryPermission().requestAccess();

    expect(request).toHaveBeenLastCalledWith(expected);
});

test.each([
    ['granted', 'granted'],
    ['denied', 'undetermined'],
    ['blocked', 'denied'],
    ['unavailable', 'denied'],
] as const)('the permission status %s is the access %s', async (status, expected) => {
    jest.mocked(check).mockResolvedValue(status);

    expect(await createDeviceLibraryPermission().getAccess()).toBe(expected);
});

test('access stays denied after a refusal, although the status is still requestable', async () => {
    jest.mocked(check).mockResolvedValue('denied');
    jest.mocked(request).mockResolvedValue('blocked');
    const permission = createDeviceLibraryPermission();

    await permission.requestAccess();

    expect(await permission.getAccess()).toBe('denied');
});

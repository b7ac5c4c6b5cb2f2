import { pick } from '@react-native-documents/picker';
import { NativeModules } from 'react-native';

jest.mock('@react-native-documents/picker', () => ({
    pick: jest.fn(),
    errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED', IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS' },
    isErrorWithCode: (error: object) => 'code' in error,
}));

const pickMock = pick as jest.Mock;
const describeFile = jest.fn();

async function createPicker() {
    NativeModules.NativeFileAccess = { describeFile };
    return (await import('./createDeviceDocumentPicker')).createDeviceDocumentPicker();
}

test('picked files keep their name and size', async () => {
    const file = { uri: 'content://documents/7', name: 'Song.flac', size: 12 };
    pickMock.mockResolvedValue([{ ...file, type: 'audio/flac' }]);

    expect(await (await createPicker()).pickFiles({ allowsMultiple: true })).toEqual([file]);
});

test.each([
    ['cancelling the picker', 'OPERATION_CANCELED'],
    ['opening the picker twice', 'ASYNC_OP_IN_PROGRESS'],
])('%s gives no files', async (_name, code) => {
    pickMock.mockRejectedValue({ code });

    expect(await (await createPicker()).pickFiles({ allowsMultiple: true })).toEqual([]);
});

test('a content URI is named by its provider', async () => {
    describeFile.mockResolvedValue({ name: 'Song.flac', size: -1 });

    const file = await (await createPicker()).resolveFileUrl('content://documents/7');

    expect(file).toEqual({ uri: 'content://documents/7', name: 'Song.flac', size: null });
});

test('a URL without a provider is named by its last segment', async () => {
    describeFile.mockResolvedValue({});

    const file = await (await createPicker()).resolveFileUrl('file:///sdcard/Caf%C3%A9%20%231.mp3');

    expect(file.name).toBe('Café #1.mp3');
});

import { copyFile, unlink } from 'react-native-fs';
import Share from 'react-native-share';
import { createFakeFileSystem } from '@dev/fakes/createFakeFileSystem';
import { createDeviceShareSheet } from './createDeviceShareSheet';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-fs', () => ({
    CachesDirectoryPath: '/cache',
    copyFile: jest.fn(),
    exists: async () => true,
    mkdir: jest.fn(),
    unlink: jest.fn(),
}));

const CARD_FILE = { path: 'temporary/Summer picks.png', mimeType: 'image/png' };
const SHARE_FILE = { path: 'temporary/Summer picks.starling', mimeType: 'application/octet-stream' };

function createShareSheet() {
    return createDeviceShareSheet({
        ...createFakeFileSystem(),
        getUrl: (path) => encodeURI(`file:///app/${path}`),
    });
}

beforeEach(() => jest.clearAllMocks());

test('copies a file to the cache directory, under the same name', async () => {
    await createShareSheet().shareContent({ message: 'Hello', files: [CARD_FILE] });

    expect(copyFile).toHaveBeenCalledWith(
        '/app/temporary/Summer picks.png',
        expect.stringMatching(/^\/cache\/outgoing\/\w+\/Summer picks\.png$/),
    );
});

test('shares the message and the URL of the copy', async () => {
    await createShareSheet().shareContent({ message: 'Hello', files: [CARD_FILE] });

    expect(Share.open).toHaveBeenCalledWith({
        message: 'Hello',
        url: expect.stringMatching(/^file:\/\/\/cache\/outgoing\/\w+\/Summer%20picks\.png$/),
        type: 'image/png',
        failOnCancel: false,
    });
});

test('passes several files as one list', async () => {
    await createShareSheet().shareContent({ files: [CARD_FILE, SHARE_FILE] });

    expect(Share.open).toHaveBeenCalledWith({
        urls: [expect.stringMatching(/\.png$/), expect.stringMatching(/\.starling$/)],
        failOnCancel: false,
    });
});

test('deletes old copies only at the first share of a launch', async () => {
    const shareSheet = createShareSheet();

    await shareSheet.shareContent({ files: [CARD_FILE] });
    await shareSheet.shareContent({ files: [CARD_FILE] });

    expect(jest.mocked(unlink).mock.calls).toEqual([['/cache/outgoing']]);
});

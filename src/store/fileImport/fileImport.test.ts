import { createTestDevice } from '@dev/testing/createTestDevice';
import { readFixture } from '@dev/testing/fixtures';
import { createExternalFile, importFiles, waitForImport, type TestFile } from '@dev/testing/importFiles';
import { getStarsByTitle, getTrackByTitle } from '@dev/testing/tracks';
import { MAX_AUDIO_FILE_SIZE, MAX_LRC_FILE_SIZE } from '@/domain/files/importRefusal';
import { encodeText } from '@/domain/text/encodeText';
import type { AppStore } from '../createStore';
import { deleteImportedTrack } from '../importedTracks/thunks';
import { externalFileOpened } from '../lifecycle/actions';
import { selectAttachedLyrics } from '../lyrics/selectors';
import { setStars } from '../ratings/tapThunks';
import { selectImportedTracks } from '../tracks/selectors';
import { selectUnreadableFiles } from '../unreadableFiles/slice';
import { filesQueued, importCancelled } from './slice';

async function launchWithFiles(files: TestFile[] = []) {
    const device = createTestDevice();
    const store = await device.launchApp();
    await importFiles(device, store, files);
    return { device, store, fileSystem: device.services.fileSystem };
}

/** Returns an audio fixture under `name`. Each `paddingLength` gives different bytes with the same tags. */
function copyFixture(fixtureName: string, name: string, paddingLength = 0): TestFile {
    const fixtureBytes = readFixture('audio', fixtureName);
    const bytes = new Uint8Array(fixtureBytes.length + paddingLength);
    bytes.set(fixtureBytes);
    return { name, bytes };
}

function createLrcFile(name: string, text = '[00:01.00]Line'): TestFile {
    return { name, bytes: encodeText(text) };
}

function listTitles(store: AppStore): string[] {
    return selectImportedTracks(store.getState())
        .map((track) => track.title)
        .sort();
}

function listRefusals(store: AppStore): string[] {
    return selectUnreadableFiles(store.getState()).map((file) => file.refusal);
}

describe('audio files', () => {
    test('a file is stored under the extension of its content', async () => {
        const { store, fileSystem } = await launchWithFiles(['audio/m4a_content.mp3']);

        const { fileUri } = getTrackByTitle(store, 'Borrowed Coat');

        expect(fileUri).toMatch(/\.m4a$/);
        expect(fileSystem.listAllPaths()).toContain(fileUri);
    });

    test('an unreadable file does not stop the batch', async () => {
        const { store } = await launchWithFiles(['audio/html_content.mp3', 'audio/no_tags.mp3']);

        expect(listTitles(store)).toEqual(['no_tags']);
    });

    test('an unreadable file leaves nothing in app storage', async () => {
        const { fileSystem } = await launchWithFiles(['audio/html_content.mp3']);

        expect(fileSystem.listAllPaths()).toEqual([]);
    });

    test('a byte-identical file is skipped, in the same pick or a later one', async () => {
        const duplicate = copyFixture('no_tags.mp3', 'copy.mp3');
        const { device, store } = await launchWithFiles(['audio/no_tags.mp3', duplicate]);

        await importFiles(device, store, [duplicate]);

        expect(listTitles(store)).toEqual(['no_tags']);
    });

    test('a tag rating is the initial rating', async () => {
        const { store } = await launchWithFiles(['audio/rating_40.flac']);

        expect(getStarsByTitle(store, 'Forty Buttons')).toBe(2);
    });

    test("a tag rating never replaces the user's rating", async () => {
        const { device, store } = await launchWithFiles(['audio/rating_40.flac']);
        store.dispatch(setStars(getTrackByTitle(store, 'Forty Buttons'), 5));

        await importFiles(device, store, [copyFixture('rating_40.flac', 'retagged.flac', 1)]);

        expect(getStarsByTitle(store, 'Forty Buttons')).toBe(5);
    });

    test('tracks with the same cover share one image file', async () => {
        const files = ['audio/large_cover.mp3', copyFixture('large_cover.mp3', 'second.mp3', 1)];
        const { store, fileSystem } = await launchWithFiles(files);

        const [artworkPath, ...otherPaths] = fileSystem
            .listAllPaths()
            .filter((path) => path.endsWith('.jpg'));

        expect(otherPaths).toEqual([]);
        expect(selectImportedTracks(store.getState())).toMatchObject([
            { artworkId: artworkPath },
            { artworkId: artworkPath },
        ]);
    });

    test('a large pick changes the track list once, not once a file', async () => {
        const { device, store } = await launchWithFiles();
        const files = Array.from({ length: 200 }, (_, index) =>
            copyFixture('rating_0.flac', 'a.flac', index),
        );
        const trackCounts = new Set<number>();
        store.subscribe(() => trackCounts.add(selectImportedTracks(store.getState()).length));

        await importFiles(device, store, files);

        expect([...trackCounts]).toEqual([0, 200]);
    });

    test('a .starling file from another app is not imported', async () => {
        const { device, store } = await launchWithFiles();

        store.dispatch(
            externalFileOpened(createExternalFile(device, copyFixture('no_tags.mp3', 'a.starling'))),
        );
        await waitForImport(store);

        expect(listTitles(store)).toEqual([]);
    });

    test('a file named Starling from another app is imported', async () => {
        const { device, store } = await launchWithFiles();

        store.dispatch(
            externalFileOpened(createExternalFile(device, copyFixture('no_tags.mp3', 'Starling'))),
        );
        await waitForImport(store);

        expect(listTitles(store)).toEqual(['Starling']);
    });

    test('cancelling does not affect the files that are picked afterwards', async () => {
        const { device, store } = await launchWithFiles();
        store.dispatch(filesQueued([createExternalFile(device, 'audio/rating_0.flac')]));

        store.dispatch(importCancelled());
        await importFiles(device, store, ['audio/no_tags.mp3']);

        expect(listTitles(store)).toEqual(['no_tags']);
    });
});

describe('limits', () => {
    test('a file over 2 GB is refused before it is copied', async () => {
        const { store } = await launchWithFiles();

        store.dispatch(
            filesQueued([{ uri: 'content://none', name: 'a.wav', size: MAX_AUDIO_FILE_SIZE + 1 }]),
        );
        await waitForImport(store);

        expect(listRefusals(store)).toEqual(['audioTooLarge']);
    });

    test('importing a 2 GB FLAC reads under 1 MB into JavaScript', async () => {
        const { device, store, fileSystem } = await launchWithFiles();
        const leadingBytes = readFixture('audio', 'rating_0.flac');
        let readByteCount = 0;
        fileSystem.openFile = async (name) => ({
            name,
            size: MAX_AUDIO_FILE_SIZE,
            async readRange(position, length) {
                const bytes = new Uint8Array(Math.min(length, MAX_AUDIO_FILE_SIZE - position));
                bytes.set(leadingBytes.subarray(position, position + length));
                readByteCount += bytes.length;
                return bytes;
            },
        });

        await importFiles(device, store, ['audio/rating_0.flac']);

        expect(listTitles(store)).toEqual(['Wiped Slate']);
        expect(readByteCount).toBeLessThan(1_000_000);
    });

    test('a full disk is named as the cause', async () => {
        const { device, store, fileSystem } = await launchWithFiles();
        fileSystem.setFreeByteCount(1000);

        await importFiles(device, store, ['audio/no_tags.mp3']);

        expect(listRefusals(store)).toEqual(['diskFull']);
    });

    test('a successful retry clears the error row', async () => {
        const { device, store } = await launchWithFiles([copyFixture('html_content.mp3', 'no_tags.mp3')]);

        await importFiles(device, store, ['audio/no_tags.mp3']);

        expect(listRefusals(store)).toEqual([]);
    });

    test.each([
        [MAX_LRC_FILE_SIZE, []],
        [MAX_LRC_FILE_SIZE + 1, ['lrcTooLarge']],
    ])('an .lrc file of %d bytes gives the refusals %j', async (size, refusals) => {
        const lrcFile = createLrcFile('no_tags.lrc', 'a'.repeat(size));

        const { store } = await launchWithFiles(['audio/no_tags.mp3', lrcFile]);

        expect(listRefusals(store)).toEqual(refusals);
    });
});

describe('.lrc files', () => {
    test.each(['Café.lrc', 'CAFE\u0301.LRC', 'Café.mp3.lrc'])('%s pairs with Café.mp3', async (name) => {
        const { store } = await launchWithFiles([
            createLrcFile(name),
            copyFixture('no_tags.mp3', 'Café.mp3'),
        ]);

        expect(selectAttachedLyrics(store.getState())).toMatchObject([
            { trackId: getTrackByTitle(store, 'Café').id },
        ]);
    });

    test('audio in the same pick is preferred to an earlier file of that name', async () => {
        const { device, store } = await launchWithFiles([copyFixture('rating_0.flac', '01.flac')]);

        await importFiles(device, store, [copyFixture('rating_40.flac', '01.flac'), createLrcFile('01.lrc')]);

        expect(selectAttachedLyrics(store.getState())).toMatchObject([
            { trackId: getTrackByTitle(store, 'Forty Buttons').id },
        ]);
    });

    test('a name that two songs have is refused', async () => {
        const songs = [copyFixture('rating_0.flac', '01.flac'), copyFixture('rating_40.flac', '01.flac')];
        const { device, store } = await launchWithFiles(songs);

        await importFiles(device, store, [createLrcFile('01.lrc')]);

        expect(listRefusals(store)).toEqual(['lrcAmbiguous']);
    });

    test.each([
        ['lrcUnmatched', createLrcFile('other.lrc')],
        ['lrcEmpty', createLrcFile('no_tags.lrc', '[ti:Only a title]\n')],
        ['lrcEncoding', createLrcFile('no_tags.lrc', 'L\0a\0')],
    ])('the refusal %s names its cause', async (refusal, lrcFile) => {
        const { store } = await launchWithFiles(['audio/no_tags.mp3', lrcFile]);

        expect(listRefusals(store)).toEqual([refusal]);
    });
});

describe('deleting', () => {
    async function deleteTrack(store: AppStore, title: string) {
        await store.dispatch(deleteImportedTrack(getTrackByTitle(store, title)));
        await waitForImport(store);
    }

    test('removes every file of the track', async () => {
        const { store, fileSystem } = await launchWithFiles(['audio/large_cover.mp3']);

        await deleteTrack(store, 'Billboard Moth');

        expect(fileSystem.listAllPaths().filter((path) => path.startsWith('audio'))).toEqual([]);
    });

    test('removes the rating, so a second import starts without it', async () => {
        const { device, store } = await launchWithFiles(['audio/no_tags.mp3']);
        store.dispatch(setStars(getTrackByTitle(store, 'no_tags'), 5));

        await deleteTrack(store, 'no_tags');
        await importFiles(device, store, ['audio/no_tags.mp3']);

        expect(getStarsByTitle(store, 'no_tags')).toBe(0);
    });

    test('removes the lyrics, so a second import starts without them', async () => {
        const { device, store } = await launchWithFiles(['audio/no_tags.mp3', createLrcFile('no_tags.lrc')]);

        await deleteTrack(store, 'no_tags');
        await importFiles(device, store, ['audio/no_tags.mp3']);

        expect(selectAttachedLyrics(store.getState())).toEqual([]);
    });

    const TWO_COPIES = ['audio/large_cover.mp3', copyFixture('large_cover.mp3', 'second.mp3', 1)];

    test('keeps the rating that another track shares', async () => {
        const { store } = await launchWithFiles(TWO_COPIES);
        store.dispatch(setStars(getTrackByTitle(store, 'Billboard Moth'), 4));

        await deleteTrack(store, 'Billboard Moth');

        expect(getStarsByTitle(store, 'Billboard Moth')).toBe(4);
    });

    test('keeps the cover that another track shares', async () => {
        const { store, fileSystem } = await launchWithFiles(TWO_COPIES);

        await deleteTrack(store, 'Billboard Moth');

        expect(fileSystem.listAllPaths()).toContain(getTrackByTitle(store, 'Billboard Moth').artworkId);
    });
});

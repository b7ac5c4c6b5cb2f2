import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { createFakeFileSystem } from '@dev/fakes/createFakeFileSystem';
import { installNodeFileModules } from '@dev/testing/installNodeFileModules';
import { setUpTemporaryDirectories } from '@dev/testing/temporaryDirectories';
import { hashBytes } from '@/domain/files/hashBytes';
import { readAllBytes } from '@/domain/files/readableFile';
import type { FileSystem } from './FileSystem';

const BYTES = Uint8Array.of(1, 2, 3, 250);
const createDirectory = setUpTemporaryDirectories();
const containerDirectory = createDirectory();

async function createDeviceFileSystem(): Promise<FileSystem> {
    installNodeFileModules(path.join(containerDirectory, 'Documents'));
    return (await import('./createDeviceFileSystem')).createDeviceFileSystem();
}

async function readFile(fileSystem: FileSystem, filePath: string): Promise<Uint8Array> {
    return readAllBytes(await fileSystem.openFile(filePath));
}

afterEach(() => fs.rmSync(containerDirectory, { recursive: true, force: true }));

describe.each([
    ['device', createDeviceFileSystem],
    ['fake', async () => createFakeFileSystem()],
])('the %s file system', (_name, createFileSystem) => {
    let fileSystem: FileSystem;

    beforeEach(async () => {
        fileSystem = await createFileSystem();
        await fileSystem.writeFile('a/file', BYTES);
    });

    test.each([
        [1, 2, [2, 3]],
        [3, 9, [250]],
        [4, 1, []],
        [0, 0, []],
    ])('readRange(%d, %d) gives %j', async (position, length, expected) => {
        const file = await fileSystem.openFile('a/file');

        expect(Array.from(await file.readRange(position, length))).toEqual(expected);
    });

    test('writing replaces the content, also with several megabytes', async () => {
        const bytes = new Uint8Array(2_200_000).fill(7, 1_000_000).fill(9, 2_000_000);

        await fileSystem.writeFile('a/file', bytes);

        expect(hashBytes(await readFile(fileSystem, 'a/file'))).toBe(hashBytes(bytes));
    });

    test('appending keeps the content', async () => {
        await fileSystem.appendFile('a/file', Uint8Array.of(5));

        expect(Array.from(await readFile(fileSystem, 'a/file'))).toEqual([...BYTES, 5]);
    });

    test('a listing leaves out subdirectories', async () => {
        await fileSystem.writeFile('a/b/other', BYTES);

        expect(await fileSystem.listFiles('a')).toMatchObject([{ name: 'file', size: 4 }]);
    });

    test('a missing directory has no files', async () => {
        expect(await fileSystem.listFiles('missing')).toEqual([]);
    });

    test('moving creates the directory', async () => {
        await fileSystem.moveFile('a/file', 'b/file');

        expect([await fileSystem.hasFile('a/file'), await fileSystem.hasFile('b/file')]).toEqual([
            false,
            true,
        ]);
    });

    test('moving onto a file is rejected', async () => {
        await fileSystem.writeFile('b/file', BYTES);

        await expect(fileSystem.moveFile('a/file', 'b/file')).rejects.toThrow('EEXIST');
    });

    test('deleting a missing file does nothing', async () => {
        await expect(fileSystem.deleteFile('a/missing')).resolves.toBeUndefined();
    });

    test('the hash depends on the content alone', async () => {
        await fileSystem.writeFile('same', BYTES);
        await fileSystem.writeFile('different', Uint8Array.of(1, 2, 3, 4));

        expect(await fileSystem.hashFile('same')).toBe(await fileSystem.hashFile('a/file'));
        expect(await fileSystem.hashFile('different')).not.toBe(await fileSystem.hashFile('a/file'));
    });
});

test('a URL escapes the characters of its path', async () => {
    const url = (await createDeviceFileSystem()).getUrl('a/100% #1?.csv');

    expect(fileURLToPath(url)).toBe(path.join(containerDirectory, 'Documents/a/100% #1?.csv'));
});

describe('an external file', () => {
    function createExternalFile(directory: string) {
        const sourcePath = path.join(containerDirectory, directory, 'Song #1.mp3');
        fs.mkdirSync(path.dirname(sourcePath), { recursive: true });
        fs.writeFileSync(sourcePath, BYTES);
        return { sourcePath, file: { uri: pathToFileURL(sourcePath).href, name: '', size: BYTES.length } };
    }

    test('is copied with its content', async () => {
        const fileSystem = await createDeviceFileSystem();

        await fileSystem.copyExternalFile(createExternalFile('Documents/Inbox').file, 'a/copy');

        expect(await readFile(fileSystem, 'a/copy')).toEqual(BYTES);
    });

    test.each([
        ['tmp/app.starling.player-Inbox', false],
        ['Documents/Inbox', false],
        ['Music', true],
        ['sdcard/Documents/Inbox', true],
    ])('in %s exists after its copy: %s', async (directory, isSourceKept) => {
        const fileSystem = await createDeviceFileSystem();
        const { file, sourcePath } = createExternalFile(directory);

        await fileSystem.copyExternalFile(file, 'a/copy');

        expect(fs.existsSync(sourcePath)).toBe(isSourceKept);
    });

    test.each(['..%2Faudio%2Fsong', '..'])('at Inbox/%s is not deleted', async (segment) => {
        const fileSystem = await createDeviceFileSystem();
        await fileSystem.writeFile('audio/song', BYTES);
        const { file } = createExternalFile('Documents/Inbox');

        await fileSystem.releaseExternalFile({ ...file, uri: `${fileSystem.getUrl('Inbox')}/${segment}` });

        expect(await fileSystem.hasFile('audio/song')).toBe(true);
    });
});

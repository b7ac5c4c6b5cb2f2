import { mkdirSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { copyAudioFixture, createFakeTerminal } from '@dev/testing/desktop';
import { setUpTemporaryDirectories } from '@dev/testing/temporaryDirectories';
import { createTestTrack } from '@dev/testing/tracks';
import { createRating } from '@/domain/ratings/rating';
import { createCloudStore } from '@/services/cloud/createCloudStore';
import { createNodeDirectory } from './createNodeDirectory';
import { readFileMetadata } from './libraries/createFileLibrary';
import { writeTagStars } from './libraries/writeTagStars';
import { runCommand } from './runCommand';

const createDirectory = setUpTemporaryDirectories();

async function runWithArguments(...args: string[]) {
    const terminal = createFakeTerminal();
    const exitCode = await runCommand(args, terminal);
    return { exitCode, output: terminal.lines.join('\n') };
}

/** The library has one FLAC with 2 stars, which a phone has since given 5. */
async function setUpComputer() {
    const [audioDirectory, syncDirectory, stateDirectory] = [
        createDirectory(),
        createDirectory(),
        createDirectory(),
    ];
    mkdirSync(path.join(audioDirectory, 'Album'));
    const flacPath = copyAudioFixture('rating_40.flac', path.join(audioDirectory, 'Album'));
    const { title, artist, durationMs } = await readFileMetadata(flacPath);
    const edit = { target: createTestTrack({ title, artist, durationMs }), values: { stars: 5 } };
    await createCloudStore(createNodeDirectory(syncDirectory), 'phone').pushRatings([
        createRating(edit, { updatedAt: Date.now(), deviceId: 'phone' }),
    ]);
    const runSync = (...args: string[]) =>
        runWithArguments(
            '--directory',
            syncDirectory,
            '--files',
            audioDirectory,
            '--state-directory',
            stateDirectory,
            ...args,
        );
    return { audioDirectory, syncDirectory, stateDirectory, flacPath, runSync };
}

test('without --apply, the changes are printed', async () => {
    const { runSync } = await setUpComputer();

    expect((await runSync()).output).toContain('rating_40.flac: 2 → 5 stars');
});

test('without --apply, nothing is written', async () => {
    const { runSync, flacPath, audioDirectory, syncDirectory, stateDirectory } = await setUpComputer();
    copyAudioFixture('rate_80.m4a', audioDirectory);

    await runSync();

    expect((await readFileMetadata(flacPath)).stars).toBe(2);
    expect(readdirSync(syncDirectory)).toHaveLength(1);
    expect(readdirSync(stateDirectory)).toEqual([]);
});

test('an unreadable file is reported and stops no other', async () => {
    const { runSync, flacPath, audioDirectory } = await setUpComputer();
    copyAudioFixture('html_content.mp3', audioDirectory);

    const { output } = await runSync('--apply');

    expect(output).toContain("Couldn't read html_content.mp3");
    expect((await readFileMetadata(flacPath)).stars).toBe(5);
});

test('a change to one copy of a track reaches its other copy', async () => {
    const { runSync, flacPath, audioDirectory } = await setUpComputer();
    const copyPath = copyAudioFixture('rating_40.flac', audioDirectory, 'copy.flac');
    await runSync('--apply');

    await writeTagStars(copyPath, 1, 100);
    await runSync('--apply');

    expect((await readFileMetadata(flacPath)).stars).toBe(1);
});

test('--help describes the options', async () => {
    expect(await runWithArguments('--help')).toEqual({
        exitCode: 0,
        output: expect.stringContaining('--apply'),
    });
});

test.each([
    ['--music', 'Give one location'],
    ['--directory sync', 'Give one library'],
    ['--directory sync --music --files audio', 'Give one library'],
    ['--webdav https://dav.invalid --music', 'needs --user'],
    ['--webdav http://dav.invalid --music', 'needs an https:// address'],
    ['--directory sync --files audio --flac-scale 10', 'is 100 or 5'],
    ['--aply', "Unknown option '--aply'"],
])('"%s" is refused with "%s"', async (commandLine, expectedMessage) => {
    expect(await runWithArguments(...commandLine.split(' '))).toEqual({
        exitCode: 1,
        output: expect.stringContaining(expectedMessage),
    });
});

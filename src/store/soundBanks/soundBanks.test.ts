import { createTestDevice, SETTLE_MS } from '@dev/testing/createTestDevice';
import { readFixture } from '@dev/testing/fixtures';
import { createExternalFile, importFiles, setNextPick, type TestFile } from '@dev/testing/importFiles';
import { createMidiFile } from '@dev/testing/midi';
import { getTrackByTitle } from '@dev/testing/tracks';
import { BUILT_IN_BANK, type ImportedSoundBank } from '@/domain/midi/soundBank';
import { selectNotice } from '../notice/slice';
import { pausePlayback, resumePlayback, seekTo } from '../playback/thunks';
import { enqueueTracks } from '../queue/thunks';
import { bankImportCancelled, selectBankImportFailures, selectBankPreview } from '../soundBankActivity/slice';
import { startBankPreview } from '../soundBankActivity/thunks';
import type { AppThunk } from '../types';
import { importSoundBank } from './importSoundBank';
import { selectCurrentBank, selectImportedBanks } from './slice';
import { deleteSoundBank } from './thunks';

const SINE_BANK = 'midi/sine.sf2';

/** Launches the store with one MIDI track in the queue, paused at four seconds. */
async function launchWithCuedMidi() {
    const device = createTestDevice();
    const store = await device.launchApp();
    await importFiles(device, store, [createMidiFile('Etude')]);

    async function runThunk(thunk: AppThunk<unknown>): Promise<void> {
        store.dispatch(thunk);
        await jest.advanceTimersByTimeAsync(SETTLE_MS);
    }

    function importBank(...files: TestFile[]): Promise<void> {
        setNextPick(device, files);
        return runThunk(importSoundBank());
    }

    await runThunk(enqueueTracks([getTrackByTitle(store, 'Etude')], 'last'));
    await runThunk(seekTo(4000));
    return { device, store, runThunk, importBank, ...device.services };
}

describe('importing a bank', () => {
    test('the bank is still selected after a restart', async () => {
        const { device, importBank } = await launchWithCuedMidi();
        await importBank(SINE_BANK);
        await jest.advanceTimersByTimeAsync(5000);

        const store = await device.launchApp();

        expect(selectCurrentBank(store.getState())).toMatchObject({ name: 'sine', presetCount: 2 });
    });

    test('the same content under another name adds no second bank', async () => {
        const { store, importBank } = await launchWithCuedMidi();
        await importBank(SINE_BANK);

        await importBank({ name: 'Copy.sf2', bytes: readFixture('midi', 'sine.sf2') });

        expect(selectImportedBanks(store.getState())).toHaveLength(1);
        expect(selectNotice(store.getState())?.message).toBe('Already imported as sine');
    });

    test.each([
        ['compressed', 'midi/compressed.sf3'],
        ['notSoundFont', 'audio/no_tags.mp3'],
        ['invalid', { name: 'Half.sf2', bytes: readFixture('midi', 'sine.sf2').subarray(0, 500) }],
    ])('a bank that is refused as %s leaves no file', async (reason, file) => {
        const { store, importBank, fileSystem } = await launchWithCuedMidi();
        const pathsBefore = fileSystem.listAllPaths();

        await importBank(file);

        expect(selectBankImportFailures(store.getState())).toMatchObject([{ reason }]);
        expect(fileSystem.listAllPaths()).toEqual(pathsBefore);
    });

    test.each([
        ['tooLarge', 3e9],
        ['noSpace', 1.5e9],
    ])('a bank is refused as %s by its reported size of %d bytes', async (reason, size) => {
        const { device, store, runThunk, documentPicker, fileSystem } = await launchWithCuedMidi();
        fileSystem.setFreeByteCount(1e9);
        documentPicker.setNextPick([{ ...createExternalFile(device, SINE_BANK), size }]);

        await runThunk(importSoundBank());

        expect(selectBankImportFailures(store.getState())).toMatchObject([{ reason }]);
    });

    test('a refused file does not stop the other banks of its pick', async () => {
        const { store, importBank } = await launchWithCuedMidi();

        await importBank('midi/compressed.sf3', SINE_BANK);

        expect(selectCurrentBank(store.getState()).name).toBe('sine');
        expect(selectBankImportFailures(store.getState())).toMatchObject([{ fileName: 'compressed.sf3' }]);
    });

    test('a cancelled import keeps nothing', async () => {
        const { store, importBank, fileSystem } = await launchWithCuedMidi();
        const pathsBefore = fileSystem.listAllPaths();
        const { copyExternalFile } = fileSystem;
        fileSystem.copyExternalFile = (file, path) => {
            store.dispatch(bankImportCancelled());
            return copyExternalFile(file, path);
        };

        await importBank(SINE_BANK);

        expect(selectImportedBanks(store.getState())).toEqual([]);
        expect(fileSystem.listAllPaths()).toEqual(pathsBefore);
    });

    test('a bank whose entry cannot be stored is not kept', async () => {
        const { store, importBank, storage, fileSystem } = await launchWithCuedMidi();
        storage.faults.failsWrites = true;

        await importBank(SINE_BANK);

        expect(selectImportedBanks(store.getState())).toEqual([]);
        expect(await fileSystem.listFiles('banks')).toEqual([]);
    });
});

describe('changing the bank', () => {
    test('a playing track continues at its position with the new bank', async () => {
        const { store, runThunk, importBank, player } = await launchWithCuedMidi();
        await runThunk(resumePlayback());
        await jest.advanceTimersByTimeAsync(SETTLE_MS);
        const { positionMs } = player.state;

        await importBank(SINE_BANK);

        expect(player.state).toMatchObject({ positionMs, isPlaying: true });
        expect(player.state.currentItem?.url).toContain(selectCurrentBank(store.getState()).id);
    });

    test('a paused track stays paused at its position', async () => {
        const { store, runThunk, importBank } = await launchWithCuedMidi();
        await runThunk(resumePlayback());
        await runThunk(pausePlayback());

        await importBank(SINE_BANK);

        expect(store.getState().playback).toMatchObject({ positionMs: 4000, isPlaying: false });
    });

    test('a missing bank file falls back to the built-in bank with a notice', async () => {
        const { store, runThunk, importBank, fileSystem, player } = await launchWithCuedMidi();
        await importBank(SINE_BANK);
        await fileSystem.deleteFile(selectCurrentBank(store.getState()).fileUri ?? '');

        await runThunk(resumePlayback());

        expect(player.state.currentItem?.url).toContain(BUILT_IN_BANK.id);
        expect(selectNotice(store.getState())?.message).toBe(
            'sine is missing. Using the built-in sound bank.',
        );
    });
});

test('deleting a bank deletes its file and its renders', async () => {
    const { store, runThunk, importBank, fileSystem } = await launchWithCuedMidi();
    await importBank(SINE_BANK);
    await runThunk(resumePlayback());
    const bank = selectCurrentBank(store.getState()) as ImportedSoundBank;
    const listBankPaths = () => fileSystem.listAllPaths().filter((path) => path.includes(bank.id));
    expect(listBankPaths()).toHaveLength(2);

    await runThunk(deleteSoundBank(bank));

    expect(listBankPaths()).toEqual([]);
});

describe('previewing a bank', () => {
    test('the phrase plays with that bank, and the selection stays', async () => {
        const { store, runThunk, importBank, player } = await launchWithCuedMidi();
        await importBank(SINE_BANK);

        await runThunk(startBankPreview(BUILT_IN_BANK));

        expect(player.state.currentItem?.url).toContain(BUILT_IN_BANK.id);
        expect(selectCurrentBank(store.getState()).name).toBe('sine');
    });

    test('the interrupted track resumes where it was', async () => {
        const { runThunk, player } = await launchWithCuedMidi();
        await runThunk(resumePlayback());
        await runThunk(startBankPreview(BUILT_IN_BANK));

        await jest.advanceTimersByTimeAsync(7000);

        expect(player.state).toMatchObject({
            currentItem: { title: 'Etude' },
            positionMs: 4000,
            isPlaying: true,
        });
    });

    test('a pause from the lock screen ends the preview without resuming the track', async () => {
        const { store, runThunk, player } = await launchWithCuedMidi();
        await runThunk(resumePlayback());
        await runThunk(startBankPreview(BUILT_IN_BANK));

        await runThunk(() => player.emit({ type: 'remoteCommand', command: 'pause' }));

        expect(selectBankPreview(store.getState())).toBeNull();
        expect(player.state.isPlaying).toBe(false);
    });

    test('a preview that the player cannot play is reported', async () => {
        const { store, runThunk, player } = await launchWithCuedMidi();
        await runThunk(startBankPreview(BUILT_IN_BANK));

        await runThunk(() => player.emit({ type: 'failed', message: 'Source error' }));

        expect(selectNotice(store.getState())?.message).toBe("Couldn't preview General MIDI");
    });
});

import { screen } from '@testing-library/react-native';
import { editSampleBackup, getLastSharedFile, SAMPLE_BACKUP } from '@dev/testing/backups';
import { setNextPick } from '@dev/testing/importFiles';
import { pressButton } from '@dev/testing/interactions';
import { advanceTime, createTestPhone, renderApp, runEvent } from '@dev/testing/renderApp';
import { getStarsByTitle, getTrackByTitle } from '@dev/testing/tracks';
import { decodeText } from '@/domain/text/decodeText';
import { encodeText } from '@/domain/text/encodeText';
import { getBackupPath } from '@/store/backup/automaticBackups';
import { selectBackup } from '@/store/backup/selectors';
import { setStars } from '@/store/ratings/tapThunks';

const TITLES = ['Canopy', 'Lichen'];
const CSV = 'title,artist,stars\nCanopy,Test Artist,5\nLichen,Test Artist,2\nGlaze,Oda,4\nKiln,Oda,1\n';

/** Opens the screen on a phone where "Canopy" has 3 stars and "Lichen" none. */
async function openScreen(device = createTestPhone()) {
    device.services.musicLibrary.setSongs(TITLES.map((title) => ({ title })));
    const store = await renderApp(device);
    await runEvent(() => store.dispatch(setStars(getTrackByTitle(store, 'Canopy'), 3)));
    await pressButton('Settings');
    await pressButton('Import and export');

    async function pickFile(buttonName: string, bytes: Uint8Array) {
        setNextPick(device, [{ name: 'picked', bytes }]);
        await pressButton(buttonName);
    }
    return { device, store, pickFile, listStars: () => TITLES.map((title) => getStarsByTitle(store, title)) };
}

async function openPreview(csv = CSV) {
    const app = await openScreen();
    await app.pickFile('Import ratings', encodeText(csv));
    return app;
}

describe('import', () => {
    test('the preview counts matched, conflicting and unmatched tracks', async () => {
        await openPreview();
        expect(screen.getByText('1 new · 0 already the same')).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Conflicting' })).toHaveAccessibilityValue({ text: /^1 / });
        expect(screen.getByRole('button', { name: 'Unmatched' })).toHaveAccessibilityValue({ text: /^2 / });
    });

    test('a conflict is listed with both ratings', async () => {
        await openPreview();
        await pressButton('Conflicting');
        expect(screen.getByLabelText('Now · 3 stars')).toBeOnTheScreen();
        expect(screen.getByLabelText('With file · 5 stars')).toBeOnTheScreen();
    });

    test('existing ratings win by default', async () => {
        const { listStars } = await openPreview();
        await pressButton('Import');
        expect(listStars()).toEqual([3, 2]);
    });

    test("the user can choose the file's ratings", async () => {
        const { listStars } = await openPreview();
        await pressButton("Use the file's ratings", 'radio');
        await pressButton('Import');
        expect(listStars()).toEqual([5, 2]);
    });

    test('Undo import reverts added and overwritten ratings', async () => {
        const { listStars } = await openPreview();
        await pressButton("Use the file's ratings", 'radio');
        await pressButton('Import');
        await pressButton('Undo import');
        expect(listStars()).toEqual([3, 0]);
    });

    test('no preview appears after the reading is cancelled', async () => {
        const { device, pickFile } = await openScreen();
        device.services.fileSystem.setCopyDelayMs(5000);
        await pickFile('Import ratings', encodeText(CSV));
        await pressButton('Cancel');
        await advanceTime(5000);
        expect(screen.getByRole('button', { name: 'Import ratings' })).toBeEnabled();
    });

    test('an invalid cell is named with its row', async () => {
        await openPreview(CSV.replace('2', 'good'));
        expect(screen.getByText(/^Row 3 has the rating “good”/)).toBeOnTheScreen();
    });
});

test('Export ratings shares a CSV file', async () => {
    const { device } = await openScreen();
    await pressButton('Export ratings');
    const { name, bytes } = getLastSharedFile(device);
    expect(name).toMatch(/^Starling ratings \d{4}-\d\d-\d\d\.csv$/);
    expect(decodeText(bytes)).toContain('"Canopy","Test Artist",,3,"none"');
});

describe('backup', () => {
    test('a saved backup restores on another phone', async () => {
        const first = await openPreview();
        await pressButton('Import');
        await pressButton('Save a backup');

        const { pickFile, listStars } = await openScreen();
        await pickFile('Restore a backup', getLastSharedFile(first.device).bytes);
        await pressButton('Restore');

        expect(listStars()).toEqual([3, 2]);
    });

    test.each([
        ['truncated', SAMPLE_BACKUP.bytes.subarray(0, -20), /incomplete or damaged/],
        ['newer-version', editSampleBackup('"version":1', '"version":2'), /newer version of Starling/],
    ])('a %s backup is refused and changes nothing', async (_description, bytes, message) => {
        const { store, pickFile } = await openScreen();
        const expected = selectBackup(store.getState(), 0);
        await pickFile('Restore a backup', bytes);
        expect(screen.getByText(message)).toBeOnTheScreen();
        expect(selectBackup(store.getState(), 0)).toEqual(expected);
    });

    test('a failed recovery can be retried', async () => {
        const device = createTestPhone();
        await device.services.fileSystem.writeFile(getBackupPath(1), SAMPLE_BACKUP.bytes);
        jest.spyOn(device.services.fileSystem, 'openFile').mockRejectedValueOnce(new Error('EIO'));
        const { listStars } = await openScreen(device);
        await pressButton('Try again');
        expect(listStars()).toEqual([3, 2]);
    });
});

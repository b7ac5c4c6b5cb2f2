import { SAMPLE_BACKUP, settleTask } from '@dev/testing/backups';
import { SETTLE_MS } from '@dev/testing/createTestDevice';
import { setNextPick } from '@dev/testing/importFiles';
import { launchWithSongs } from '@dev/testing/tracks';
import { t } from '@/i18n';
import { exportBackup, pickBackup } from '../backup/fileThunks';
import { pickFilesToImport } from '../fileImport/thunks';
import { pickShareFile } from '../incomingShare/thunks';
import { pickLrcFile } from '../lyrics/thunks';
import { selectNotice } from '../notice/slice';
import { previewRatingsImport } from '../ratingsImport/thunks';
import { importSoundBank } from '../soundBanks/importSoundBank';

describe.each([
    ['audio', pickFilesToImport()],
    ['a share', pickShareFile()],
    ['lyrics', pickLrcFile('file:1')],
    ['ratings', previewRatingsImport()],
    ['a sound bank', importSoundBank()],
])('picking %s', (_kind, pickThunk) => {
    test('releases a file that is refused for its size', async () => {
        const { store, services } = await launchWithSongs([]);
        const file = { uri: 'file:///Inbox/Movie.mov', name: 'Movie.mov', size: 3e9 };
        const releaseExternalFile = jest.spyOn(services.fileSystem, 'releaseExternalFile');
        services.documentPicker.setNextPick([file]);

        store.dispatch(pickThunk);
        await jest.advanceTimersByTimeAsync(SETTLE_MS);

        expect(releaseExternalFile).toHaveBeenCalledWith(file);
    });

    test('reports a picker that fails', async () => {
        const { store, services } = await launchWithSongs([]);
        jest.spyOn(services.documentPicker, 'pickFiles').mockRejectedValue(new Error('No activity'));

        await store.dispatch(pickThunk);

        expect(selectNotice(store.getState())?.message).toBe(t('files.pickerFailed'));
    });
});

test('a backup is read although releasing its file fails', async () => {
    const { device, store, services } = await launchWithSongs([]);
    jest.spyOn(services.fileSystem, 'releaseExternalFile').mockRejectedValue(new Error('EIO'));
    setNextPick(device, [SAMPLE_BACKUP]);

    const backup = await settleTask(store.dispatch(pickBackup()));

    expect(backup?.ratings).toHaveLength(2);
});

test('an export succeeds although the share sheet of the last one never reported back', async () => {
    const { store, services } = await launchWithSongs([]);
    jest.spyOn(services.shareSheet, 'shareContent').mockReturnValueOnce(new Promise(() => undefined));
    store.dispatch(exportBackup());
    await jest.advanceTimersByTimeAsync(SETTLE_MS);

    await expect(store.dispatch(exportBackup())).resolves.toBeUndefined();
});

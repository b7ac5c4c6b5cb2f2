import { defineScreenshots } from '../support/defineScreenshots';
import { openImportExport, pickDemoRatings } from '../support/importExport';

defineScreenshots('import and export', async (app, captureScreen) => {
    await app.openApp();
    await openImportExport(app);
    await captureScreen('import-export');
    await pickDemoRatings(app);
    await captureScreen('import-preview');
    await app.tapButton('Conflicting');
    await captureScreen('import-conflicts');
    await app.tapButton('Close');
    await app.tapButton('Import');
    await captureScreen('import-applied');
    await app.pickFiles('Import ratings', ['ratings/library_loved.xml']);
    await captureScreen('import-no-matches');
    await app.tapButton('Unmatched');
    await captureScreen('import-unmatched');
    await app.tapButton('Close');
    await app.tapButton('Done');
    await app.pickFiles('Import ratings', ['ratings/legacy_windows_1252.csv']);
    await app.pickFiles('Restore a backup', ['ratings/basic.csv']);
    await captureScreen('import-refused');
    await app.pickFiles('Restore a backup', ['formats/backup-v1.starlingbackup']);
    await captureScreen('restore-confirmation');
});

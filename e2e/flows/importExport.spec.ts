import { openImportExport, pickDemoRatings } from '../support/importExport';
import { expect, test } from '../support/test';

test('an imported rating shows on Now Playing', async ({ app }) => {
    await app.openApp();
    await openImportExport(app);
    await pickDemoRatings(app);
    await app.phone.getByRole('radio', { name: "Use the file's ratings" }).click();
    await app.tapButton('Import');
    await expect(app.getButton('Undo import')).toBeVisible();
    await app.tapButton('Back');
    await app.tapButton('Back');

    await expect(app.getStars('Afterglow Avenue')).toHaveAttribute('aria-valuetext', '2 stars');
});

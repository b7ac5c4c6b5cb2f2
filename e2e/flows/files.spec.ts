import { swipeRow } from '../support/swipeRow';
import { expect, test } from '../support/test';

test.beforeEach(async ({ app }) => {
    await app.openApp({ scenario: 'empty' });
    await app.tapButton('Files');
    await app.pickFiles('Import', ['../public/demo-files/paper-kites.flac']);
    await expect(app.phone.getByText('FLAC · 0:42')).toBeVisible();
});

test('an imported FLAC plays, and keeps its rating after a reload', async ({ app }) => {
    await app.tapButton('Paper Kites');
    await app.tapButton('Open Now Playing');
    const seekBar = app.phone.getByRole('slider', { name: 'Playback position' });
    await expect(seekBar).toHaveAttribute('aria-valuetext', /^0:(0[2-9]|[1-3]\d)$/);

    await app.getStars('Paper Kites').getByTestId('star-4').click();
    await app.tapButton('Pause');
    await expect(app.getButton('Play')).toBeVisible();
    await app.page.reload();

    await expect(app.getStars('Paper Kites')).toHaveAttribute('aria-valuetext', '4 stars');
});

test('a swipe that starts on the stars offers Rename and rates nothing', async ({ app }) => {
    await swipeRow(app, 'Paper Kites');
    await app.phone.getByText('Rename').first().click();
    await app.phone.getByRole('textbox', { name: 'Name' }).fill('Box Kites');
    await app.tapButton('Save');

    await expect(app.getStars('Box Kites')).toHaveAttribute('aria-valuetext', 'Not rated');
});

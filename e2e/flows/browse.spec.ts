import { dragRow } from '../support/dragRow';
import { openTab } from '../support/library';
import { expect, test, type PreviewDriver } from '../support/test';

/** Rows are recycled, so the top row is found by its position rather than by document order. */
function getTopRowText(app: PreviewDriver): Promise<string> {
    return app.phone.getByTestId('track-list').evaluate((list) => {
        const { left, top } = list.getBoundingClientRect();
        return document.elementFromPoint(left + 100, top + 30)?.closest('button')?.textContent ?? '';
    });
}

test('the A–Z index jumps to a letter of a 50,000-song library', async ({ app }) => {
    test.slow();
    await app.openApp({ scenario: 'large' });
    await app.tapButton('Library');

    // The middle of the 27 labels is N.
    await app.phone.getByRole('slider', { name: 'Jump to letter' }).click();

    await expect.poll(() => getTopRowText(app)).toMatch(/^Na/);
});

test('dragging a song reorders a playlist', async ({ app }) => {
    await app.openApp();
    await openTab(app, 'Playlists');
    await app.tapButton('Kitchen Dancing');
    await app.tapButton('More');
    await app.tapButton('Reorder or remove tracks');

    await dragRow(app, 'Arithmetic', 0);
    await app.tapButton('Close');
    await app.tapButton('Play');

    await expect(app.phone.getByTestId('mini-player')).toContainText('Arithmetic');
});

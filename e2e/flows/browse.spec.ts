import { openTab } from '../support/library';
import { expect, test } from '../support/test';

test('the A–Z index jumps to a letter of a 50,000-song library', async ({ app }) => {
    test.slow();
    await app.openApp({ scenario: 'large' });
    await app.tapButton('Library');

    // The middle of the 27 labels is N.
    await app.phone.getByRole('slider', { name: 'Jump to letter' }).click();

    await expect(
        app.phone
            .getByTestId('track-list')
            .getByRole('button', { name: /^N[aá]/ })
            .first(),
    ).toBeInViewport();
});

test('dragging a song reorders a playlist', async ({ app }) => {
    await app.openApp();
    await openTab(app, 'Playlists');
    await app.tapButton('Kitchen Dancing');
    await app.tapButton('More');
    await app.tapButton('Reorder or remove songs');

    const handle = app.getButton('Reorder Arithmetic');
    await handle.hover();
    const { x, y } = (await handle.boundingBox()) ?? { x: 0, y: 0 };
    await app.page.mouse.down();
    await expect(handle).toHaveCSS('opacity', '0.55');
    await app.page.mouse.move(x + 22, y - 40, { steps: 20 });
    await app.page.mouse.up();
    await expect(app.phone.getByRole('button', { name: /^Reorder / }).first()).toHaveAccessibleName(
        'Reorder Arithmetic',
    );
    await app.tapButton('Close');
    await app.tapButton('Play');

    await expect(app.phone.getByTestId('mini-player')).toContainText('Arithmetic');
});

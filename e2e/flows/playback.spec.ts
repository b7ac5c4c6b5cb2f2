import { expect, test, type PreviewDriver } from '../support/test';

function getSeekBar(app: PreviewDriver) {
    return app.phone.getByRole('slider', { name: 'Playback position' });
}

async function waitForAudio(app: PreviewDriver, title: string) {
    await expect(app.phone.getByRole('heading', { name: title })).toBeVisible();
    await expect(getSeekBar(app)).toHaveAttribute('aria-valuetext', /^0:(0[2-9]|[1-5]\d)$/);
}

async function seekNearEnd(app: PreviewDriver) {
    const width = await getSeekBar(app).evaluate((element) => element.clientWidth);
    await getSeekBar(app).click({ position: { x: width - 3, y: 16 } });
}

/** Drags the row `title` up onto the row `targetTitle`, and drops it once that row has moved down. */
async function dragRow(app: PreviewDriver, title: string, targetTitle: string) {
    const getTargetBox = () =>
        app.getButton(`Reorder ${targetTitle}`).evaluate((element) => element.getBoundingClientRect());
    await app.getButton(`Reorder ${title}`).hover();
    const { x, y, height } = await getTargetBox();
    await app.page.mouse.down();
    await expect(app.getButton(`Reorder ${title}`)).not.toHaveCSS('opacity', '1');
    await app.page.mouse.move(x + 22, y + 10, { steps: 20 });
    await expect.poll(async () => (await getTargetBox()).y).toBeGreaterThan(y + height);
    await app.page.mouse.up();
}

test('the player continues through the queue by itself', async ({ app }) => {
    await app.openApp();
    await app.tapButton('Next');
    await waitForAudio(app, 'Last Ferry Home');

    await seekNearEnd(app);
    await waitForAudio(app, 'Salt on the Glass');
    await seekNearEnd(app);

    await waitForAudio(app, 'Pier Nine');
});

test('dragging a queued track changes what plays next', async ({ app }) => {
    await app.openApp();
    await app.tapButton('Queue');
    await app.tapButton('Edit');

    await dragRow(app, 'Pier Nine', 'Last Ferry Home');

    await expect(app.phone.getByRole('button', { name: /^Reorder/ }).nth(1)).toHaveAccessibleName(
        'Reorder Pier Nine',
    );
    await app.tapButton('Close');
    await app.tapButton('Next');
    await waitForAudio(app, 'Pier Nine');
});

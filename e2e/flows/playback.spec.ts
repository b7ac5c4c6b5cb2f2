import { dragRow } from '../support/dragRow';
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

    await dragRow(app, 'Pier Nine', 1);
    await app.tapButton('Close');
    await app.tapButton('Next');

    await waitForAudio(app, 'Pier Nine');
});

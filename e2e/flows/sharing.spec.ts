import { readFileSync } from 'node:fs';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { expect, test, type PreviewDriver } from '../support/test';

const LARGEST_QR_VERSION = 17;

// The lowest pixel density of current phones.
test.use({ deviceScaleFactor: 2 });

function decodeQrCode(pngBytes: Buffer) {
    const { data, width, height } = PNG.sync.read(pngBytes);
    const code = jsQR(new Uint8ClampedArray(data), width, height);
    if (!code) {
        throw new Error('jsQR found no QR code in pngBytes');
    }
    return code;
}

async function openShareRatings(app: PreviewDriver) {
    await app.openApp({ scenario: 'large' });
    await app.tapButton('Settings');
    await app.tapButton('Share Ratings');
    const card = app.phone.getByTestId('share-card');
    const caption = await card.getByText(/^Top \d+ of [\d,]+$/).innerText();
    const [linkItemCount, itemCount] = caption.match(/[\d,]+/g) ?? [];
    return { card, linkItemCount, itemCount };
}

test('the largest QR code decodes from a screenshot of the card, and imports', async ({ app }) => {
    const { card, linkItemCount } = await openShareRatings(app);

    const code = decodeQrCode(await card.screenshot());
    await app.panel.getByLabel('Link', { exact: true }).fill(code.data);
    await app.panel.getByRole('button', { name: 'Open link' }).click();
    await app.tapButton('Save to Playlists');
    await app.tapButton('Open list');

    expect(code.version).toBe(LARGEST_QR_VERSION);
    await expect(app.phone.getByRole('heading', { name: /^Shared from My favorites/ })).toBeVisible();
    await expect(app.getButton('In your music')).toHaveAttribute('aria-valuetext', String(linkItemCount));
});

test('the shared picture has the same link as the message', async ({ app }) => {
    await openShareRatings(app);
    await app.tapButton('Share');

    const [download] = await Promise.all([
        app.page.waitForEvent('download'),
        app.panel.getByRole('link', { name: 'Download My favorites.png' }).click(),
    ]);

    const code = decodeQrCode(readFileSync(await download.path()));
    const message = await app.panel.getByLabel('Last shared message').inputValue();
    expect(message.split('\n').pop()).toBe(code.data);
});

test('the attached file imports the whole list', async ({ app }) => {
    const { itemCount } = await openShareRatings(app);
    await app.tapButton('Share');

    await app.panel.getByRole('button', { name: 'Open the attached file' }).click();

    await expect(app.getButton('Save to Playlists')).toBeVisible();
    await expect(app.phone.getByText(`${itemCount} tracks`, { exact: true }).last()).toBeVisible();
});

import { expect, test } from '../support/test';

test('a rating survives revoking and granting library access', async ({ app }) => {
    await app.openApp();
    await app.getStars('Afterglow Avenue').getByTestId('star-2').click();
    await app.tapButton('Library');

    await app.panel.getByLabel('Library access').selectOption('denied');
    await expect(app.getButton('Open Settings')).toBeVisible();
    await app.panel.getByLabel('Library access').selectOption('granted');

    await expect(app.getStars('Afterglow Avenue')).toHaveAttribute('aria-valuetext', '2 stars');
});

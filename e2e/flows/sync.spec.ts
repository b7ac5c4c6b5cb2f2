import { expect, test } from '../support/test';

test("another device's rating appears on Now Playing", async ({ app }) => {
    await app.openApp();
    await app.getStars('Afterglow Avenue').getByTestId('star-2').click();
    await app.tapButton('Settings');
    await app.phone.getByRole('switch', { name: 'Cloud sync' }).click();
    await app.phone.getByRole('radio', { name: 'Cloud folder' }).click();
    await expect(app.getButton('Sync now')).toBeEnabled();
    await app.tapButton('Back');
    await app.tapButton('Back');

    await app.panel.getByRole('button', { name: 'Another device rates the current track' }).click();

    await expect(app.getStars('Afterglow Avenue')).toHaveAttribute('aria-valuetext', '3 stars');
});

import { LONG_PRESS } from '../support/library';
import { expect, test } from '../support/test';

test('a rating event from the widget shows on Now Playing', async ({ app }) => {
    await app.openApp();
    await app.getStars('Afterglow Avenue').waitFor();

    await app.panel.getByLabel('Event stars').selectOption('2');
    await app.panel.getByRole('button', { name: 'Send star event' }).click();

    await expect(app.getStars('Afterglow Avenue')).toHaveAttribute('aria-valuetext', '2 stars');
});

test('a file reaches the watch', async ({ app }) => {
    await app.openApp();
    await app.tapButton('Files');

    await app.getButton('Tailwind').click(LONG_PRESS);
    await app.tapButton('Send to watch');
    await app.phone.getByText('Waiting…').waitFor();
    await app.panel.getByRole('button', { name: 'Complete transfers' }).click();

    await expect(app.phone.getByText('On watch')).toBeVisible();
});

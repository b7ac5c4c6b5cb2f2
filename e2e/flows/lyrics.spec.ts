import { expect, test } from '../support/test';

test('lyrics scroll to the line that is playing', async ({ app }) => {
    await app.openApp({ size: '320x568' });
    await app.tapButton('Lyrics');
    await expect(app.getButton('We left the map at home')).toBeInViewport();

    await app.phone.getByRole('slider', { name: 'Playback position' }).click();

    await expect(app.getButton('On Afterglow Avenue')).toBeInViewport({ ratio: 0.9 });
});

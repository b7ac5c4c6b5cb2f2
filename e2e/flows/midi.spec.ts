import { expect, test } from '../support/test';

/** The first MIDI request also builds the renderer. */
const RENDER_TIMEOUT = { timeout: 180_000 };

test('a MIDI file plays with an imported bank', async ({ app }) => {
    test.slow();
    await app.openApp();
    await app.tapButton('Files');
    await app.tapButton(/^Rooftop Waltz/);
    await app.tapButton('Open Now Playing');
    await app.tapButton('Settings');
    await app.tapButton('MIDI sound bank');

    await app.pickFiles('Import sound bank', ['midi/sine.sf2']);

    await expect(app.phone.getByRole('radio', { name: 'sine' })).toBeChecked(RENDER_TIMEOUT);
    await app.tapButton('Back');
    await app.tapButton('Back');
    await expect(app.phone.getByRole('slider', { name: 'Playback position' })).toHaveAttribute(
        'aria-valuetext',
        /^0:(0[3-9]|1\d)$/,
        RENDER_TIMEOUT,
    );
});

test('a bank preview plays to its end', async ({ app }) => {
    test.slow();
    await app.openApp({ scenario: 'empty' });
    await app.tapButton('Settings');
    await app.tapButton('MIDI sound bank');

    await app.tapButton('Preview General MIDI');

    await expect(app.getButton('Stop the preview of General MIDI')).toBeVisible();
    await expect(app.getButton('Preview General MIDI')).toBeVisible(RENDER_TIMEOUT);
});

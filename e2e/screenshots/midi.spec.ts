import { readFileSync } from 'node:fs';
import path from 'node:path';
import { defineScreenshots } from '../support/defineScreenshots';

const SINE_BANK = readFileSync(path.join(__dirname, '../../dev/fixtures/midi/sine.sf2'));
const LONG_BANK_NAME = 'Orchestral Collection 管弦楽 Deluxe Edition v3.01';

defineScreenshots('MIDI Settings', async (app, captureScreen) => {
    async function importBank(name: string, paddingByteCount: number) {
        const [chooser] = await Promise.all([
            app.page.waitForEvent('filechooser'),
            app.tapButton('Import sound bank'),
        ]);
        const buffer = Buffer.concat([SINE_BANK, Buffer.alloc(paddingByteCount)]);
        await chooser.setFiles({ name: `${name}.sf2`, mimeType: 'application/octet-stream', buffer });
        await app.phone.getByRole('radio', { name, checked: true }).waitFor();
    }

    await app.openApp({ scenario: 'empty' });
    await app.tapButton('Settings');
    await app.tapButton('MIDI sound bank');
    await captureScreen('midi-settings');
    await importBank(LONG_BANK_NAME, 4_200_000);
    await importBank('Chiptune', 300_000);
    await app.tapButton('Preview General MIDI');
    await captureScreen('midi-settings-preview');
    await app.tapButton('Delete Chiptune');
    await captureScreen('midi-settings-delete');
    await app.tapButton('Delete');
    await captureScreen('midi-settings-deleted');
    await app.pickFiles('Import sound bank', ['midi/compressed.sf3']);
    await app.getButton('Dismiss').waitFor();
    await captureScreen('midi-settings-refused');
    // A request that gets no answer keeps the import running.
    await app.page.route('**/midi/inspect-bank', () => undefined);
    await app.pickFiles('Import sound bank', ['midi/sine.sf2']);
    await captureScreen('midi-settings-importing');
});

defineScreenshots('MIDI being prepared', async (app, captureScreen) => {
    await app.openApp();
    await app.page.route('**/midi/render?*', () => undefined);
    await app.tapButton('Files');
    await app.tapButton(/^Rooftop Waltz/);
    await app.tapButton('Open Now Playing');
    await app.phone.getByRole('progressbar', { name: 'Preparing…' }).waitFor();
    await captureScreen('midi-preparing');
});

import { defineScreenshots } from '../support/defineScreenshots';
import { LONG_PRESS } from '../support/library';

const TITLES = [
    { name: 'long', query: 'Nocturne', title: /^Nocturne for a Lighthouse Keeper/ },
    { name: 'non-latin', query: '真夜中', title: /^真夜中の交差点/ },
];

for (const { name, query, title } of TITLES) {
    defineScreenshots(`a ${name} title`, async (app, captureScreen) => {
        await app.openApp();
        await app.tapButton('Library');
        await app.phone.getByRole('searchbox').fill(query);
        await app.getButton(title).click(LONG_PRESS);
        await captureScreen(`title-${name}-actions`);
        await app.tapButton('Go to album');
        await app.tapButton(title);
        await app.phone.getByTestId('mini-player').getByRole('button', { name: 'Pause' }).click();
        await app.tapButton('Open Now Playing');
        await captureScreen(`title-${name}-now-playing`);
        await app.tapButton('Queue');
        await captureScreen(`title-${name}-queue`);
        await app.tapButton('Close');
        await app.tapButton('Lyrics');
        await app.pickFiles('Attach .lrc', ['lrc/translation_shared_timestamp.lrc']);
        await captureScreen(`title-${name}-lyrics`);
        await app.tapButton('Close');
        await app.tapButton('More');
        await app.tapButton('Share ratings');
        await captureScreen(`title-${name}-share`);
        await app.tapButton('Back');
        await app.tapButton('Settings');
        await app.tapButton('Schedules');
        await app.tapButton('Schedule at 7:15 AM');
        await app.tapButton('Top Rated');
        await app.phone.getByRole('searchbox').fill(query);
        await app.phone.getByRole('radio', { name: title }).click();
        await captureScreen(`title-${name}-schedule-editor`);
        await app.tapButton('Save');
        await captureScreen(`title-${name}-schedules`);
    });
}

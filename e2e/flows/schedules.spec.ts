import { expect, test, type PreviewDriver } from '../support/test';

test.use({ timezoneId: 'UTC' });

/** Creates a schedule that plays "Slow Mornings" at 07:05, ten minutes ahead, and returns to Now Playing. */
async function createSchedule(app: PreviewDriver) {
    await app.page.clock.install({ time: '2027-01-11T06:55Z' });
    await app.openApp();
    for (const name of ['Settings', 'Schedules', 'New schedule']) {
        await app.tapButton(name);
    }
    await app.phone.getByRole('radio', { name: 'Minute 05' }).click();
    await app.tapButton('Choose a playlist or track');
    await app.phone.getByRole('searchbox').fill('slow morn');
    await app.phone.getByRole('radio', { name: 'Slow Mornings' }).click();
    await app.tapButton('Save');
    await expect(app.getButton('Schedule at 7:05 AM')).toBeVisible();
    await app.tapButton('Back');
    await app.tapButton('Back');
}

async function expectScheduledPlayback(app: PreviewDriver) {
    await expect(app.phone.getByText('Slow Mornings', { exact: true })).toBeVisible();
    await expect(app.getButton('Pause')).toBeVisible();
}

test('a new schedule starts its playlist in the open app', async ({ app }) => {
    await createSchedule(app);

    await app.page.clock.fastForward('10:00');

    await expectScheduledPlayback(app);
});

test("a tap on a schedule's notification starts its playlist from a cold start", async ({ app }) => {
    await createSchedule(app);
    await app.panel.getByLabel('App in foreground').uncheck();
    await app.page.clock.fastForward('12:00');

    await app.panel.getByRole('button', { name: 'Close the app, then tap' }).click();

    await expectScheduledPlayback(app);
});

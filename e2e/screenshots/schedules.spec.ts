import { defineScreenshots } from '../support/defineScreenshots';
import type { PreviewDriver } from '../support/test';

async function openSchedules(app: PreviewDriver) {
    await app.tapButton('Settings');
    await app.tapButton('Schedules');
}

defineScreenshots('schedules and their warnings', async (app, captureScreen) => {
    await app.openApp({ system: 'android' });
    await openSchedules(app);
    await captureScreen('schedules');
    await app.panel.getByLabel('Exact alarms').uncheck();
    await captureScreen('schedules-inexact');
    await app.panel.getByLabel('Triggers fail').check();
    await captureScreen('schedules-failed');
    await app.panel.getByLabel('Notifications', { exact: true }).selectOption('denied');
    await captureScreen('schedules-denied');
    await app.tapButton('Schedule at 6:30 PM');
    await captureScreen('schedule-editor-missing');
    await app.tapButton('Dinner Party');
    await captureScreen('schedule-picker');
    await app.phone.getByRole('searchbox').fill('qqqq');
    await captureScreen('schedule-picker-no-results');
    await app.phone.getByRole('searchbox').fill('harbor');
    await captureScreen('schedule-picker-search');
    await app.phone.getByRole('radio', { name: 'Afterglow Avenue' }).click();
    await app.phone.getByRole('checkbox', { name: 'Wednesday' }).click();
    await captureScreen('schedule-editor-no-days');
});

defineScreenshots('schedules on a fresh install', async (app, captureScreen) => {
    await app.openApp({ scenario: 'empty' });
    await openSchedules(app);
    await captureScreen('schedules-empty');
    await app.tapButton('New schedule');
    await captureScreen('schedule-editor-new');
    await app.tapButton('Choose a playlist or track');
    await captureScreen('schedule-picker-empty');
});

defineScreenshots('the sleep timer', async (app, captureScreen) => {
    await app.openApp();
    await app.tapButton('Sleep timer');
    await captureScreen('sleep-timer');
    await app.phone.getByRole('radio', { name: '30 minutes' }).click();
    await captureScreen('sleep-timer-countdown');
    await app.tapButton('Sleep timer');
    await captureScreen('sleep-timer-running');
});

import { defineScreenshots } from '../support/defineScreenshots';
import type { PreviewDriver } from '../support/test';

async function openInsights(app: PreviewDriver, scenario: 'demo' | 'empty') {
    await app.openApp({ scenario });
    await app.tapButton('Settings');
    await app.tapButton('Insights and history');
}

defineScreenshots('Insights and history', async (app, captureScreen) => {
    await openInsights(app, 'demo');
    await captureScreen('insights');
    await app.tapButton('5 stars');
    await captureScreen('insights-tracks');
    await app.tapButton('Close');
    await app.phone.getByRole('radio', { name: 'History' }).click();
    await captureScreen('history');
    await app.tapButton(/^Afterglow Avenue/);
    await captureScreen('history-revert');

    await openInsights(app, 'empty');
    await captureScreen('insights-empty');
    await app.phone.getByRole('radio', { name: 'History' }).click();
    await captureScreen('history-empty');
});

defineScreenshots('Quick Rate', async (app, captureScreen) => {
    await openInsights(app, 'demo');
    await app.tapButton('Quick Rate');
    await captureScreen('quick-rate-start');
    for (const stars of [4, 5, 4]) {
        await app.phone.getByRole('slider').getByTestId(`star-${stars}`).click();
    }
    await captureScreen('quick-rate');
    await app.tapButton('Close');
    await captureScreen('quick-rate-summary');
});

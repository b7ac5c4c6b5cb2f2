import type { PreviewDriver } from './test';

/** Options that make a click a long press. */
export const LONG_PRESS = { delay: 900 };

/** Opens the tab `tabName` from Now Playing. */
export async function openTab(app: PreviewDriver, tabName: string): Promise<void> {
    await app.tapButton('Library');
    await app.phone.getByTestId(`tab-${tabName}`).click();
}

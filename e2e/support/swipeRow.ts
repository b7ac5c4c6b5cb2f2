import type { PreviewDriver } from './test';

/** Drags the row of the track `title` to the left, starting on its stars. */
export async function swipeRow(app: PreviewDriver, title: string) {
    const { right, y } = await app.getButton(title).evaluate((element) => element.getBoundingClientRect());
    await app.page.mouse.move(right + 100, y + 30);
    await app.page.mouse.down();
    await app.page.mouse.move(right - 80, y + 30, { steps: 8 });
    await app.page.mouse.up();
}

import { expect, type PreviewDriver } from './test';

const ATTEMPT_OPTIONS = { timeout: 10_000 };

async function attemptDrag(app: PreviewDriver, title: string, targetIndex: number): Promise<void> {
    const handle = app.getButton(`Reorder ${title}`);
    const targetHandle = app.phone.getByRole('button', { name: /^Reorder / }).nth(targetIndex);
    const getTargetBox = () => targetHandle.evaluate((element) => element.getBoundingClientRect());

    await handle.hover();
    await app.page.mouse.down();
    try {
        await expect(handle).not.toHaveCSS('opacity', '1', ATTEMPT_OPTIONS);
        const { x, y, height } = await getTargetBox();
        await app.page.mouse.move(x + 22, y + 10, { steps: 20 });
        await expect.poll(async () => (await getTargetBox()).y, ATTEMPT_OPTIONS).toBeGreaterThan(y + height);
    } finally {
        await app.page.mouse.up();
    }
    await expect(targetHandle).toHaveAccessibleName(`Reorder ${title}`);
}

/** Drags the row `title` up to `targetIndex`. It retries, because a drag misses while the sheet slides in. */
export function dragRow(app: PreviewDriver, title: string, targetIndex: number): Promise<void> {
    return expect(() => attemptDrag(app, title, targetIndex)).toPass();
}

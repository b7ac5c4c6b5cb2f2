import path from 'node:path';
import { test, type PreviewDriver } from './test';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const PHONE_SIZES = ['390x844', '320x568'] as const;
const ANIMATION_MS = 450;

/** Saves the current state in both themes, as `screenshots/<size>/<name>-<theme>.png`. */
export type CaptureScreen = (name: string) => Promise<void>;

/** Defines a tour through some screens, which runs once for each phone size. */
export function defineScreenshots(
    title: string,
    runTour: (app: PreviewDriver, captureScreen: CaptureScreen) => Promise<void>,
): void {
    for (const phoneSize of PHONE_SIZES) {
        test.describe(phoneSize, () => {
            test.use({ phoneSize });
            test(title, ({ app }) =>
                runTour(app, async (name) => {
                    for (const colorScheme of ['dark', 'light'] as const) {
                        await app.page.emulateMedia({ colorScheme });
                        await app.page.waitForTimeout(ANIMATION_MS);
                        await app.phone.screenshot({
                            path: path.join(OUTPUT_DIRECTORY, phoneSize, `${name}-${colorScheme}.png`),
                        });
                    }
                }),
            );
        });
    }
}

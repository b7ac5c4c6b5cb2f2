import path from 'node:path';
import { test, type PreviewDriver } from './test';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const PHONE_SIZES = ['390x844', '320x568'] as const;
const ANIMATION_MS = 450;

/** A tour continues in the last variant. */
const VARIANTS = [
    { suffix: 'dark', colorScheme: 'dark', textSize: '100%' },
    { suffix: 'large-text', colorScheme: 'light', textSize: '200%' },
    { suffix: 'light', colorScheme: 'light', textSize: '100%' },
] as const;

/** Saves the current state in each of `VARIANTS`, as `screenshots/<size>/<name>-<suffix>.png`. */
export type CaptureScreen = (name: string) => Promise<void>;

async function captureVariants(app: PreviewDriver, pathPrefix: string): Promise<void> {
    for (const { suffix, colorScheme, textSize } of VARIANTS) {
        await app.page.emulateMedia({ colorScheme });
        await app.panel.getByLabel('Text size').selectOption(textSize);
        await app.page.waitForTimeout(ANIMATION_MS);
        await app.phone.screenshot({ path: `${pathPrefix}-${suffix}.png` });
    }
}

/** Defines a tour through some screens, which runs once for each phone size. */
export function defineScreenshots(
    title: string,
    runTour: (app: PreviewDriver, captureScreen: CaptureScreen) => Promise<void>,
): void {
    for (const phoneSize of PHONE_SIZES) {
        test.describe(phoneSize, () => {
            test.use({ phoneSize });
            test.slow();
            test(title, ({ app }) =>
                runTour(app, (name) => captureVariants(app, path.join(OUTPUT_DIRECTORY, phoneSize, name))),
            );
        });
    }
}

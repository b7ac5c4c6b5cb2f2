import { CORRUPTIONS } from '@dev/faults/corruptions';
import { createTestDevice, SETTLE_MS } from '@dev/testing/createTestDevice';
import { readJsonFixture } from '@dev/testing/fixtures';
import { selectHasStarted } from '../lifecycle/slice';
import { joinRows } from '../persistence/rows';
import { selectStars } from '../ratings/selectors';
import { PERSISTED_SLICE_NAMES } from '../rootReducer';
import type { RootState } from '../types';

const SAMPLE_ROWS = Object.entries(readJsonFixture<Record<string, unknown>>('formats', 'storage-v1.json'));
const SAMPLE_TEXTS = Object.fromEntries(SAMPLE_ROWS.map(([key, value]) => [key, JSON.stringify(value)]));
const { version, ...SAMPLE_STATE } = joinRows(new Map(SAMPLE_ROWS));
const SAMPLE_STARS = { '00000000000000F1': 5, '00000000000000F2': 2, '00000000000000F3': 3, 'no_tags||2': 4 };

/** `openedState` is from before the launch drops what this device lacks, such as the sample's files. */
async function launchWithRows(texts: Record<string, string>) {
    const { services, startApp } = createTestDevice();
    await services.storage.setMany(texts);
    const store = startApp();
    let openedState: RootState | undefined;
    store.subscribe(() => {
        openedState ??= store.getState().storage.status === 'open' ? store.getState() : undefined;
    });
    await jest.advanceTimersByTimeAsync(SETTLE_MS);
    return { openedState, state: store.getState(), services };
}

describe('the stored sample of version 1', () => {
    test('has every persisted slice', () => {
        expect(Object.keys(SAMPLE_STATE).sort()).toEqual([...PERSISTED_SLICE_NAMES].sort());
    });

    test('opens whole', async () => {
        const { openedState } = await launchWithRows(SAMPLE_TEXTS);

        expect(openedState).toMatchObject(SAMPLE_STATE);
    });

    test('has no row that counts as corrupt', async () => {
        const { services } = await launchWithRows(SAMPLE_TEXTS);

        expect(await services.storage.getAllKeys()).not.toContainEqual(expect.stringMatching(/^corrupt\//));
    });

    test.each(Object.entries(SAMPLE_STARS))('has the rating of %s in its shard', async (ratingKey, stars) => {
        const { state } = await launchWithRows(SAMPLE_TEXTS);

        expect(selectStars(state, ratingKey)).toBe(stars);
    });
});

test.each(Object.entries(CORRUPTIONS))(
    'the app starts without an error, whichever row is corrupt: %s',
    async (_name, corruptText) => {
        for (const [key, text] of Object.entries(SAMPLE_TEXTS)) {
            const { state, services } = await launchWithRows({ ...SAMPLE_TEXTS, [key]: corruptText(text) });

            expect([key, selectHasStarted(state), services.logger.messages]).toEqual([key, true, []]);
        }
    },
);

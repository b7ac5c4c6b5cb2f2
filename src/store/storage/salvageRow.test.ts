import { createTestDevice } from '@dev/testing/createTestDevice';
import { createStarsRating } from '@dev/testing/sync';
import { salvageRow } from './salvageRow';

const SHARD_KEY = { sliceName: 'ratings', entryKey: '0', chunkIndex: undefined };
const CANOPY = createStarsRating('Canopy', 4);
const LICHEN = createStarsRating('Lichen', 2);

test.each([null, 4, { ...LICHEN, starsVersion: undefined }, { ...LICHEN, stars: 6 }, CANOPY])(
    'a malformed rating is dropped without the rest of its shard (%#)',
    (malformedRating) => {
        const shard = { [CANOPY.trackId]: CANOPY, [LICHEN.trackId]: malformedRating };

        expect(salvageRow(SHARD_KEY, shard)).toEqual({ [CANOPY.trackId]: CANOPY });
    },
);

test.each(['null', '7', '"a/b"'])('the device id %s is replaced', async (text) => {
    const device = createTestDevice();
    await device.launchApp();
    await device.services.storage.setMany({ 'settings/deviceId': text });

    const store = await device.launchApp();

    expect(store.getState().settings.deviceId).toMatch(/^[a-z\d]{12}$/);
});

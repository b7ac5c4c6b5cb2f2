import { screen } from '@testing-library/react-native';
import { createFakeCloud } from '@dev/fakes/createFakeCloud';
import type { FakeSyncDirectory } from '@dev/fakes/createFakeSyncDirectory';
import { getStarControl, pressButton, pressStar } from '@dev/testing/interactions';
import { advanceTime, createTestPhone, renderApp, runEvent } from '@dev/testing/renderApp';
import { getCloudStars, PUSH_DEADLINE_MS } from '@dev/testing/sync';
import { getStarsByTitle, playAllTracks } from '@dev/testing/tracks';
import { connectDirectory } from '@/store/sync/thunks';

const TITLES = ['Canopy', 'Lichen', 'Glaze'];

async function renderPhone(idPrefix = 'A', sharedDirectory?: FakeSyncDirectory) {
    const phone = createTestPhone();
    const cloud = createFakeCloud(phone.services, sharedDirectory);
    phone.services.cloud = cloud;
    phone.services.musicLibrary.setSongs(
        TITLES.map((title, index) => ({ title, persistentId: idPrefix + index })),
    );
    const store = await renderApp(phone);
    await runEvent(() => playAllTracks(store));
    return { phone, store, cloud, directory: cloud.directory, network: phone.services.network };
}

async function renderSyncedPhone(idPrefix?: string, sharedDirectory?: FakeSyncDirectory) {
    const rendered = await renderPhone(idPrefix, sharedDirectory);
    await runEvent(() => rendered.store.dispatch(connectDirectory()));
    return rendered;
}

async function openSyncScreen(): Promise<void> {
    await pressButton('Settings');
    await pressButton('Location');
}

test('acceptance 4: the dislike control appears once sync is turned on', async () => {
    await renderPhone();
    expect(screen.queryByRole('checkbox', { name: 'Dislike Canopy' })).toBeNull();

    await pressButton('Settings');
    await pressButton('Cloud sync', 'switch');
    await pressButton('Back');
    await pressButton('Back');

    expect(screen.getByRole('checkbox', { name: 'Dislike Canopy' })).toBeOnTheScreen();
});

test('acceptance 5: three offline ratings wait, and are synced after reconnecting', async () => {
    const { network, directory } = await renderSyncedPhone();
    await runEvent(() => network.setOnline(false));
    await pressButton('Queue');
    for (const title of TITLES) {
        await pressStar(title, 3);
    }
    await pressButton('Close');
    await pressButton('Settings');
    await advanceTime(PUSH_DEADLINE_MS);
    expect(screen.getByText('Waiting to sync (3)')).toBeOnTheScreen();

    await runEvent(() => network.setOnline(true));

    expect(screen.getByText('Synced just now')).toBeOnTheScreen();
    expect(getCloudStars(directory)).toEqual({ Canopy: 3, Lichen: 3, Glaze: 3 });
});

test('acceptance 6: two devices that rate a track 2 and later 5 both show 5', async () => {
    const first = await renderSyncedPhone('A');
    await runEvent(() => first.network.setOnline(false));
    await pressStar('Canopy', 2);
    const second = await renderSyncedPhone('B', first.directory);
    await pressStar('Canopy', 5);

    await runEvent(() => first.network.setOnline(true));
    await advanceTime(PUSH_DEADLINE_MS);

    for (const { phone } of [first, second]) {
        await renderApp(phone);
        expect(getStarControl('Canopy')).toHaveAccessibilityValue({ text: '5 stars' });
    }
});

describe('choosing a location', () => {
    test('turning sync on without a location asks for one', async () => {
        await renderPhone();
        await pressButton('Settings');

        await pressButton('Cloud sync', 'switch');

        expect(screen.getByRole('radio', { name: 'Cloud folder' })).not.toBeChecked();
    });

    test('a picked folder receives the existing ratings', async () => {
        const { directory } = await renderPhone();
        await pressStar('Canopy', 4);
        await openSyncScreen();

        await pressButton('Cloud folder', 'radio');

        expect(screen.getByText('Starling Ratings')).toBeOnTheScreen();
        expect(getCloudStars(directory)).toEqual({ Canopy: 4 });
    });

    test('cancelling the picker keeps the current location', async () => {
        const { cloud } = await renderSyncedPhone();
        cloud.setPickedLocation(null);
        await openSyncScreen();

        await pressButton('Cloud folder', 'radio');

        expect(screen.getByRole('radio', { name: 'Cloud folder' })).toBeChecked();
    });

    test('a folder that cannot be written is refused', async () => {
        const { directory } = await renderPhone();
        directory.setMode('full');
        await openSyncScreen();

        await pressButton('Cloud folder', 'radio');

        expect(screen.getByText("Can't use that folder")).toBeOnTheScreen();
        expect(screen.getByRole('radio', { name: 'Cloud folder' })).not.toBeChecked();
    });

    test('disconnecting keeps every rating', async () => {
        const { store } = await renderSyncedPhone();
        await pressStar('Canopy', 4);
        await openSyncScreen();

        await pressButton('Disconnect');
        await pressButton('Disconnect');

        expect(screen.getByText('Sync is off')).toBeOnTheScreen();
        expect(getStarsByTitle(store, 'Canopy')).toBe(4);
    });
});

describe('the status', () => {
    test.each([
        ['wrongPassword', "Your password wasn't accepted"],
        ['full', 'Your cloud storage is full'],
        ['accessLost', "Can't open the sync folder"],
    ] as const)('in mode %s is "%s"', async (mode, expectedText) => {
        const { directory } = await renderSyncedPhone();
        directory.setMode(mode);
        await pressStar('Canopy', 4);
        await openSyncScreen();

        await pressButton('Sync now');

        expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });

    test('tells how long ago the last sync was', async () => {
        await renderSyncedPhone();
        await pressButton('Pause');
        await openSyncScreen();

        await advanceTime(5 * 60_000);

        expect(screen.getByText('Synced 5 minutes ago')).toBeOnTheScreen();
    });

    test('asks for an update when another device writes a newer format', async () => {
        const { directory } = await renderSyncedPhone();
        directory.files.set('tablet-000000000000.json', '{"format":"starling-sync","version":2}');
        await openSyncScreen();

        await pressButton('Sync now');

        expect(screen.getByText('Update Starling')).toBeOnTheScreen();
    });

    test('shows the progress of a first sync', async () => {
        const { directory } = await renderSyncedPhone();
        await pressButton('Settings');
        await pressButton('Cloud sync', 'switch');
        await pressButton('Location');
        directory.setMode('slow');

        await pressButton('Turn on sync');

        expect(screen.getByRole('progressbar', { name: 'Getting ratings' })).toBeOnTheScreen();
    });
});

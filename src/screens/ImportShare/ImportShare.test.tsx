import Clipboard from '@react-native-clipboard/clipboard';
import { screen } from '@testing-library/react-native';
import { pressButton, pressStar } from '@dev/testing/interactions';
import { createTestPhone, renderApp, runEvent } from '@dev/testing/renderApp';
import { convertToLink, createInflatingPayload, createPayload, createSharedItem } from '@dev/testing/shares';
import { getStarsByTitle, getTrackByTitle } from '@dev/testing/tracks';
import { encodeShare } from '@/domain/sharing/encodeShare';
import { MAX_SHARE_BYTE_COUNT } from '@/domain/sharing/payloadFormat';
import { createShareLink } from '@/domain/sharing/shareLink';
import { setStars } from '@/store/ratings/tapThunks';
import { selectSharedLists } from '@/store/sharedLists/selectors';

const SHARE = {
    label: 'Maya',
    items: [
        createSharedItem({ title: 'Canopy', stars: 5, love: 'love' }),
        createSharedItem({ title: 'Paper Lanterns', stars: 5 }),
        createSharedItem({ title: 'Glaze', stars: 5 }),
        createSharedItem({ title: 'Lichen', stars: 4 }),
    ],
};
const ONE_TRACK_SHARE = { label: 'Maya', items: SHARE.items.slice(0, 1) };

/** The user gave Canopy 2 stars and Lichen 4, has not rated Glaze, and lacks Paper Lanterns. */
async function renderRatedLibrary() {
    const phone = createTestPhone();
    phone.services.musicLibrary.setSongs([{ title: 'Canopy' }, { title: 'Lichen' }, { title: 'Glaze' }]);
    const store = await renderApp(phone);
    await runEvent(() => {
        store.dispatch(setStars(getTrackByTitle(store, 'Canopy'), 2));
        store.dispatch(setStars(getTrackByTitle(store, 'Lichen'), 4));
    });
    const openUrl = (url: string) => runEvent(() => phone.services.appLifecycle.openUrl(url));
    return { ...phone.services, store, openUrl };
}

async function receiveShare(share = SHARE) {
    const app = await renderRatedLibrary();
    await app.openUrl(await createShareLink(share));
    return app;
}

async function openSavedList(share = SHARE) {
    const app = await receiveShare(share);
    await pressButton('Save to Playlists');
    await pressButton('Open list');
    return app;
}

async function openImportShare() {
    const app = await renderRatedLibrary();
    await pressButton('Settings');
    await pressButton('Import Share');
    return app;
}

const getButton = (name: string) => screen.getByRole('button', { name });
const getShareHeading = () => screen.getByRole('heading', { name: 'Maya' });

test("acceptance 12: importing a card for one track adds a shared list and keeps the user's rating", async () => {
    const { store } = await openSavedList(ONE_TRACK_SHARE);

    await pressButton('Back');

    expect(getButton('Shared from Maya')).toBeOnTheScreen();
    expect(selectSharedLists(store.getState())).toMatchObject([ONE_TRACK_SHARE]);
    expect(getStarsByTitle(store, 'Canopy')).toBe(2);
});

describe('Import Share opens', () => {
    test('from a link that launches the app', async () => {
        const phone = createTestPhone();
        phone.services.appLifecycle.setLaunchUrl(await createShareLink(SHARE));

        await renderApp(phone);

        expect(getShareHeading()).toBeOnTheScreen();
    });

    test('from a file that launches the app', async () => {
        const phone = createTestPhone();
        const file = phone.services.fileSystem.addExternalFile('Maya.STARLING', await encodeShare(SHARE));
        phone.services.appLifecycle.setLaunchUrl(file.uri);

        await renderApp(phone);

        expect(getShareHeading()).toBeOnTheScreen();
    });

    test('a picked file, whatever its name', async () => {
        const { documentPicker, fileSystem } = await openImportShare();
        documentPicker.setNextPick([fileSystem.addExternalFile('download.bin', await encodeShare(SHARE))]);

        await pressButton('Choose file');

        expect(getShareHeading()).toBeOnTheScreen();
    });

    test('a pasted message', async () => {
        await openImportShare();
        jest.mocked(Clipboard.getString).mockResolvedValueOnce(`Look (${await createShareLink(SHARE)}). Bye`);

        await pressButton('Paste message');

        expect(getShareHeading()).toBeOnTheScreen();
    });

    test('the later of two links', async () => {
        const { openUrl } = await receiveShare({ ...SHARE, label: 'Sam' });

        await openUrl(await createShareLink(SHARE));

        expect(getShareHeading()).toBeOnTheScreen();
    });

    test('without the share that the user left unsaved', async () => {
        await receiveShare();
        await pressButton('Back');

        await pressButton('Settings');
        await pressButton('Import Share');

        expect(getButton('Paste message')).toBeOnTheScreen();
    });
});

describe('the comparison', () => {
    test("shows the user's stars beside the sender's", async () => {
        await receiveShare(ONE_TRACK_SHARE);

        expect(screen.getByLabelText('Them · 5 stars · Loved')).toBeOnTheScreen();
        expect(screen.getByLabelText('You · 2 stars')).toBeOnTheScreen();
    });

    test("hides the sender's dislike while sync is off", async () => {
        await receiveShare({ label: 'Maya', items: [createSharedItem({ stars: 1, love: 'dislike' })] });

        expect(screen.getByLabelText('Them · 1 star')).toBeOnTheScreen();
    });

    test('marks which tracks are found', async () => {
        await receiveShare();

        expect(getButton('In your music')).toHaveAccessibilityValue({ text: '3' });
        expect(screen.getAllByText('No match found')).toHaveLength(1);
    });

    test('sums up where the two agree', async () => {
        await receiveShare();

        expect(screen.getByText('You agree on 1 of the 2 tracks you both rated.')).toBeOnTheScreen();
    });

    test("lists the sender's favorites that the user owns but has not rated", async () => {
        await receiveShare();

        await pressButton('Favorites to rate');

        expect(screen.getAllByLabelText(/^Them/)).toHaveLength(1);
        expect(getButton('Glaze')).toBeOnTheScreen();
    });

    test('keeps the row of a favorite that the user then rates', async () => {
        await receiveShare();
        await pressButton('Favorites to rate');
        await pressButton('Glaze');

        await pressStar('Glaze', 3);

        expect(screen.getByLabelText('You · 3 stars')).toBeOnTheScreen();
        expect(getButton('Favorites to rate')).toHaveAccessibilityValue({ text: '0' });
    });
});

test('opening and saving a share changes no rating', async () => {
    const { store, openUrl } = await renderRatedLibrary();
    const { ratings } = store.getState();

    await openUrl(await createShareLink(SHARE));
    await pressButton('Save to Playlists');

    expect(store.getState().ratings).toBe(ratings);
});

test('a link that names a track and stars changes no rating', async () => {
    const { store, openUrl } = await renderRatedLibrary();
    const { ratings } = store.getState();

    await openUrl(`starlingplayer://rate?trackId=${getTrackByTitle(store, 'Canopy').ratingKey}&stars=5`);

    expect(store.getState().ratings).toBe(ratings);
});

describe('a saved list', () => {
    test('is not saved again when the same share arrives as a file', async () => {
        const { store, fileSystem, openUrl } = await openSavedList();

        await openUrl(fileSystem.addExternalFile('Maya.starling', await encodeShare(SHARE)).uri);

        expect(screen.getByText('Saved in Playlists')).toBeOnTheScreen();
        expect(selectSharedLists(store.getState())).toHaveLength(1);
    });

    test('plays its found tracks in order', async () => {
        const { store } = await openSavedList();

        await pressButton('Play');

        const expectedIds = ['Canopy', 'Glaze', 'Lichen'].map((title) => getTrackByTitle(store, title).id);
        expect(store.getState().queue.trackIds).toEqual(expectedIds);
    });

    test('can be deleted after a confirmation', async () => {
        const { store } = await openSavedList();

        await pressButton('More');
        await pressButton('Delete playlist');
        await pressButton('Delete');

        expect(selectSharedLists(store.getState())).toEqual([]);
        expect(screen.queryByText('Shared from Maya')).not.toBeOnTheScreen();
    });
});

describe('an invalid share', () => {
    test.each([
        [
            'truncated',
            createPayload('"Maya"\n["Canopy","Fern Radio",5,1]\n').subarray(0, 25),
            'This share is incomplete',
        ],
        ['of a newer version', Buffer.from('STRL\x02'), 'Update Starling to open this'],
        ['that inflates past the limit', createInflatingPayload(MAX_SHARE_BYTE_COUNT + 1), /up to 16 MB/],
    ])('%s gets a message and stores nothing', async (_description, payload, expectedMessage) => {
        const { storage, openUrl } = await renderRatedLibrary();

        await openUrl(convertToLink(payload));

        expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
        expect(await storage.getAllKeys()).not.toContainEqual(expect.stringMatching(/^sharedList/));
    });

    test('in a file over the limit is refused before it is copied', async () => {
        const { documentPicker } = await openImportShare();
        documentPicker.setNextPick([
            { uri: 'content://missing', name: 'a.starling', size: MAX_SHARE_BYTE_COUNT + 1 },
        ]);

        await pressButton('Choose file');

        expect(screen.getByText('This share is too large')).toBeOnTheScreen();
    });

    test('in a file that cannot be read gets a message', async () => {
        const { documentPicker } = await openImportShare();
        documentPicker.setNextPick([{ uri: 'content://missing', name: 'a.starling', size: null }]);

        await pressButton('Choose file');

        expect(screen.getByText("Can't read this file")).toBeOnTheScreen();
    });
});

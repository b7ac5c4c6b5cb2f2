import Clipboard from '@react-native-clipboard/clipboard';
import { screen, within } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';
import { pressButton, pressElement, typeText, type TestElement } from '@dev/testing/interactions';
import { createTestPhone, renderApp, runEvent } from '@dev/testing/renderApp';
import { createSharedItem, generateSharedItems } from '@dev/testing/shares';
import { getTrackByTitle, playAllTracks } from '@dev/testing/tracks';
import { decodeShare } from '@/domain/sharing/decodeShare';
import type { SharedItem } from '@/domain/sharing/share';
import { readShareLink } from '@/domain/sharing/shareLink';
import { playlistStored } from '@/store/playlists/slice';
import { editRatings } from '@/store/ratings/thunks';

const GLAZE = createSharedItem({ title: 'Glaze', stars: 2 });
const LICHEN = createSharedItem({ title: 'Lichen', stars: 4 });
const CANOPY = createSharedItem({ title: 'Canopy', stars: 5, love: 'love' });

/** The library has a song rated as each of `items`. The first one plays, and the first two are a playlist. */
async function openShareRatings(items: SharedItem[] = [GLAZE, LICHEN, CANOPY]) {
    const phone = createTestPhone();
    phone.services.musicLibrary.setSongs(items.map(({ title }) => ({ title })));
    const store = await renderApp(phone);
    const edits = items.map(({ title, stars, love }) => ({
        target: getTrackByTitle(store, title),
        values: { stars, love },
    }));
    const trackIds = edits.slice(0, 2).map(({ target }) => target.id);
    await runEvent(() => {
        store.dispatch(
            playlistStored({ playlist: { id: 'trip', name: 'Road Trip', createdAt: 0 }, trackIds }),
        );
        store.dispatch(editRatings(edits));
        playAllTracks(store);
    });
    await pressButton('Settings');
    await pressButton('Share Ratings');
    return phone.services;
}

async function chooseScope(name: string) {
    await pressButton('What to share');
    await pressButton(name, 'radio');
}

/** The scope row, which comes first, also has the text "Share". */
const pressShare = () => pressElement(screen.getAllByRole('button', { name: 'Share' })[1] as TestElement);

const getQrCodeLink = (): string => screen.UNSAFE_getByType(QRCode).props.value;
const decodeQrCode = () => readShareLink(getQrCodeLink());

describe('the scope', () => {
    test('starts as all 4–5 star tracks, best first', async () => {
        await openShareRatings();

        expect((await decodeQrCode()).items).toEqual([CANOPY, LICHEN]);
    });

    test('can be the current track', async () => {
        await openShareRatings();

        await chooseScope('One track');

        expect((await decodeQrCode()).items).toEqual([GLAZE]);
    });

    test('is the current track when opened from Now Playing', async () => {
        await openShareRatings();
        await pressButton('Back');
        await pressButton('Back');

        await pressButton('More');
        await pressButton('Share ratings');

        expect((await decodeQrCode()).items).toEqual([GLAZE]);
    });

    test('can be a playlist, whose name becomes the label', async () => {
        await openShareRatings();

        await chooseScope('Road Trip');

        expect(await decodeQrCode()).toMatchObject({ label: 'Road Trip', items: [LICHEN, GLAZE] });
    });

    test('without tracks offers another choice', async () => {
        await openShareRatings([GLAZE, { ...LICHEN, stars: 3 }]);

        expect(screen.getByText('Nothing to share yet')).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Choose what to share' })).toBeOnTheScreen();
    });
});

test('an edited label survives a change of scope', async () => {
    await openShareRatings();
    await pressButton('Label');
    await typeText('Your name or a title', 'Summer picks');
    await pressButton('Done');

    await chooseScope('Road Trip');

    expect((await decodeQrCode()).label).toBe('Summer picks');
});

test('a dislike is not shared while sync is off', async () => {
    await openShareRatings([GLAZE, { ...LICHEN, love: 'dislike' }]);

    expect((await decodeQrCode()).items).toEqual([LICHEN]);
});

test('"Copy text" copies a summary that reads without the app', async () => {
    await openShareRatings();

    await pressButton('Copy text');

    expect(Clipboard.setString).toHaveBeenLastCalledWith(
        [
            'My favorites',
            '',
            '★★★★★ Canopy – Test Artist (loved)',
            '★★★★☆ Lichen – Test Artist',
            '',
            'Open in Starling, or paste this message into Import Share:',
            getQrCodeLink(),
        ].join('\n'),
    );
});

describe('Share', () => {
    test('sends a short list as the card and the message', async () => {
        const { shareSheet } = await openShareRatings();

        await pressShare();

        expect(shareSheet.getLastShare()).toMatchObject({
            message: expect.stringContaining(getQrCodeLink()),
            files: [{ name: 'My favorites.png', mimeType: 'image/png' }],
        });
    });

    test('sends the message that the screen shows', async () => {
        const { shareSheet } = await openShareRatings();
        await pressShare();

        await pressButton('Message');

        expect(screen.getByText(String(shareSheet.getLastShare()?.message))).toBeOnTheScreen();
    });

    test('keeps path and URL characters of the label out of the file name', async () => {
        const { shareSheet } = await openShareRatings();
        await pressButton('Label');
        await typeText('Your name or a title', '../Zoë: 100% #1?');
        await pressButton('Done');

        await pressShare();

        expect(shareSheet.getLastShare()?.files[0]?.name).toBe('Zoë 100 1.png');
    });

    test('leaves no temporary file', async () => {
        const { fileSystem } = await openShareRatings(generateSharedItems(60));

        await pressShare();

        expect(await fileSystem.listFiles('temporary')).toEqual([]);
    });

    test('reports a full disk', async () => {
        const { fileSystem } = await openShareRatings();
        fileSystem.setFreeByteCount(0);

        await pressShare();

        expect(screen.getByText("Couldn't share. Check your free space and try again.")).toBeOnTheScreen();
    });
});

describe('a list too long for the QR code', () => {
    const ITEMS = generateSharedItems(60);

    test('goes whole as an attached file', async () => {
        const { shareSheet } = await openShareRatings(ITEMS);

        await pressShare();

        const file = shareSheet.getLastShare()?.files.find(({ name }) => name === 'My favorites.starling');
        expect((await decodeShare(file?.bytes ?? new Uint8Array())).items).toEqual(ITEMS);
    });

    test('has a card that says what its code holds', async () => {
        await openShareRatings(ITEMS);

        const { items } = await decodeQrCode();

        expect(
            within(screen.getByTestId('share-card')).getByText(`Top ${items.length} of 60`),
        ).toBeOnTheScreen();
    });

    test('tells the recipient of the code that it is a part', async () => {
        await openShareRatings(ITEMS);

        const { label, items } = await decodeQrCode();

        expect(label).toBe(`My favorites (top ${items.length} of 60)`);
    });
});

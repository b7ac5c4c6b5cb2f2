import { fireEvent, screen, within } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { ScrollView } from 'react-native';
import { setNextPick, type TestFile } from '@dev/testing/importFiles';
import { getStarControl, pressButton, pressStar, typeText } from '@dev/testing/interactions';
import { advanceTime, createTestPhone, renderApp, runEvent } from '@dev/testing/renderApp';
import { playAllTracks } from '@dev/testing/tracks';
import { encodeText } from '@/domain/text/encodeText';
import { LYRICS_TIMEOUT_MS } from '@/services/lyricsProvider/LyricsProvider';
import { progressReported } from '@/store/playback/slice';
import { skipToNext } from '@/store/playback/thunks';

const LRC_TEXT = '[00:06.00]Second\n[00:03.00]First\n[00:09.00]Third\n[00:12.00]Fourth';
const LRC_FILE = { name: 'vbr_no_xing.lrc', bytes: encodeText(LRC_TEXT) };
const ONLINE_LINE = 'Half a song from home';

/** Opens Lyrics on the library song "Canopy", which has `embeddedLyrics`. "Lichen" follows, with none. */
async function renderLyrics(embeddedLyrics?: string) {
    const phone = createTestPhone();
    phone.services.musicLibrary.setSongs([{ title: 'Canopy', lyrics: embeddedLyrics }, { title: 'Lichen' }]);
    const store = await renderApp(phone);
    await runEvent(() => playAllTracks(store));
    await pressButton('Lyrics');
    return { phone, store, provider: phone.services.lyricsProvider };
}

function getList() {
    return screen.getByTestId('synced-lyrics');
}

function getCurrentLine() {
    return within(getList()).getByRole('button', { selected: true });
}

function getSourceChip() {
    return screen.getByRole('button', { name: 'Lyrics source' });
}

test.each<[string, TestFile[][]]>([
    ['picked with its audio', [[LRC_FILE, 'audio/vbr_no_xing.mp3']]],
    ['picked later', [['audio/vbr_no_xing.mp3'], [LRC_FILE]]],
    ['attached in Lyrics', [['audio/vbr_no_xing.mp3']]],
])('acceptance 7: an .lrc %s highlights in time order, and the chip reads "LRC file"', async (_, picks) => {
    const phone = createTestPhone();
    await renderApp(phone);
    await pressButton('Files');
    for (const files of picks) {
        setNextPick(phone, files);
        await pressButton('Import');
    }
    await pressButton('Quiet Then Gravel');
    await pressButton('Open Now Playing');
    await pressButton('Lyrics');
    if (!picks.flat().includes(LRC_FILE)) {
        setNextPick(phone, [LRC_FILE]);
        await pressButton('Attach .lrc');
    }

    expect(getSourceChip()).toHaveTextContent('LRC file');
    for (const text of ['First', 'Second', 'Third']) {
        await advanceTime(3000);
        expect(getCurrentLine()).toHaveTextContent(text);
    }
});

describe('synced lyrics', () => {
    test('tapping a line seeks to it', async () => {
        const { phone } = await renderLyrics(LRC_TEXT);
        await pressButton('Pause');

        await pressButton('Third');

        expect(phone.services.player.state.positionMs).toBe(9000);
    });

    test('a playback tick re-renders at most two lines', async () => {
        const { store } = await renderLyrics(LRC_TEXT);
        await pressButton('Pause');
        await pressButton('First');
        // React gives an element a new props object whenever it renders.
        const listLineProps = () =>
            within(getList())
                .getAllByRole('button')
                .map((line) => line.props);
        const previousProps = listLineProps();

        await runEvent(() => store.dispatch(progressReported(6000)));

        const renderedLines = listLineProps().filter((props) => !previousProps.includes(props));
        expect(renderedLines.map((props) => props.accessibilityLabel)).toEqual(['First', 'Second']);
    });

    test('dragging pauses the auto-scroll until "Back to current line"', async () => {
        await renderLyrics(LRC_TEXT);
        const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);

        fireEvent(getList(), 'scrollBeginDrag');
        scrollTo.mockClear();
        await advanceTime(9000);
        expect(scrollTo).not.toHaveBeenCalled();

        await pressButton('Back to current line');
        expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({ animated: true }));
    });

    test('the screen is kept awake when playback starts', async () => {
        await renderLyrics(LRC_TEXT);
        jest.mocked(useKeepAwake).mockClear();
        await pressButton('Pause');
        expect(useKeepAwake).not.toHaveBeenCalled();

        await pressButton('Play');

        expect(useKeepAwake).toHaveBeenCalled();
    });
});

test('lyrics without times are plain text', async () => {
    await renderLyrics('Moss on the north side');

    expect(screen.getByText('Moss on the north side')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Moss on the north side' })).toBeNull();
});

test('the rating bar rates the track', async () => {
    await renderLyrics();

    await pressStar('Canopy', 5);

    expect(getStarControl('Canopy')).toHaveAccessibilityValue({ text: '5 stars' });
});

test('an .lrc in a legacy encoding gets a message that names the cause', async () => {
    const { phone } = await renderLyrics();
    setNextPick(phone, ['lrc/legacy_windows_1252.lrc']);

    await pressButton('Attach .lrc');

    expect(screen.getByText(/text encoding isn't supported. Save it as UTF-8/)).toBeOnTheScreen();
    expect(screen.getByText('No lyrics yet')).toBeOnTheScreen();
});

describe('online lyrics', () => {
    test('with default settings, playing a track and opening Lyrics makes no request', async () => {
        const { provider } = await renderLyrics();

        expect(provider.requests).toEqual([]);
    });

    test('an offline phone says that online lyrics are unavailable before any search', async () => {
        const { phone } = await renderLyrics();

        await runEvent(() => phone.services.network.setOnline(false));

        expect(screen.getByText('Online lyrics unavailable offline')).toBeOnTheScreen();
    });

    test('"Find lyrics automatically" fetches them when Lyrics opens', async () => {
        await renderLyrics();
        await pressButton('Close');
        await pressButton('Settings');
        await pressButton('Find lyrics automatically', 'switch');
        await pressButton('Back');

        await pressButton('Lyrics');

        expect(getSourceChip()).toHaveTextContent('Online');
    });

    test.each([
        ['synced', ONLINE_LINE],
        ['plain', 'Good evening, sing along'],
        ['instrumental', 'Instrumental'],
        ['notFound', 'No lyrics found'],
        ['fail', 'Online lyrics unavailable offline'],
    ] as const)('the answer "%s" shows "%s"', async (mode, expectedText) => {
        const { provider } = await renderLyrics();
        provider.setMode(mode);

        await pressButton('Search online');

        expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });

    test('a search that times out leaves the chip as it was', async () => {
        const { provider } = await renderLyrics(LRC_TEXT);
        provider.setDelayMs(LYRICS_TIMEOUT_MS + 1);

        await pressButton('Search online');
        await advanceTime(LYRICS_TIMEOUT_MS);

        expect(screen.getByText('The search took too long')).toBeOnTheScreen();
        expect(getSourceChip()).toHaveTextContent('Embedded');
    });

    test('a late answer does not land on the next track', async () => {
        const { provider, store } = await renderLyrics();
        provider.setDelayMs(2000);
        await pressButton('Search online');

        await runEvent(() => store.dispatch(skipToNext()));
        await advanceTime(2000);

        expect(screen.getByText('No lyrics yet')).toBeOnTheScreen();
    });

    test('the chip switches between sources', async () => {
        await renderLyrics(LRC_TEXT);
        await pressButton('Search online');

        await pressButton('Lyrics source');
        await pressButton('Embedded', 'radio');

        expect(screen.getByText('First')).toBeOnTheScreen();
    });

    test('wrong lyrics can be removed', async () => {
        await renderLyrics();
        await pressButton('Search online');

        await pressButton('Lyrics source');
        await pressButton('Remove the online lyrics');

        expect(screen.getByText('No lyrics yet')).toBeOnTheScreen();
    });

    test('an edited query offers other results', async () => {
        const { provider } = await renderLyrics();
        await pressButton('Search online');
        await pressButton('Search online');

        await typeText('Title and artist', 'half a song');
        await pressButton('Search');
        await pressButton('Half a Song from Home (Live)');

        expect(provider.requests.at(-1)).toBe('half a song');
        expect(screen.getByText('Good evening, sing along')).toBeOnTheScreen();
    });
});

import { fireEvent, screen } from '@testing-library/react-native';
import { createExternalFile, setNextPick, type TestFile } from '@dev/testing/importFiles';
import { getStarControl, pressButton, pressElement, pressStar, typeText } from '@dev/testing/interactions';
import { advanceTime, createTestPhone, renderApp, runEvent } from '@dev/testing/renderApp';

const FLAC_FIXTURE = 'audio/rating_0.flac';
const FLAC_TITLE = 'Wiped Slate';
const COPY_MS = 1000;

async function renderFiles(files: TestFile[], phone = createTestPhone()) {
    await renderApp(phone);
    await pressButton('Files');
    setNextPick(phone, files);
    await pressButton('Import');
    return phone;
}

function renderSlowImport() {
    const phone = createTestPhone();
    phone.services.fileSystem.setCopyDelayMs(COPY_MS);
    return renderFiles([FLAC_FIXTURE, 'audio/no_tags.mp3', 'audio/alac.m4a'], phone);
}

function queryRow(title: string) {
    return screen.queryByRole('button', { name: title });
}

function pressSwipeButton(title: string) {
    return pressElement(screen.getByText(title, { includeHiddenElements: true }));
}

describe('importing', () => {
    test('acceptance 2: an imported FLAC appears in Files with format FLAC, and its audio plays', async () => {
        const { player } = (await renderFiles([FLAC_FIXTURE])).services;
        expect(screen.getByText('FLAC · 0:01')).toBeOnTheScreen();

        await pressButton(FLAC_TITLE);

        expect(player.state.isPlaying).toBe(true);
        expect(player.state.currentItem?.url).toMatch(/^file:\/\/\/app\/audio\/.+\.flac$/);
    });

    test('cancelling the picker leaves the empty state', async () => {
        await renderFiles([]);

        expect(screen.getByText('No files yet')).toBeOnTheScreen();
    });

    test('the progress counts the files', async () => {
        await renderSlowImport();

        await advanceTime(COPY_MS);

        expect(screen.getByText('Importing 2 of 3')).toBeOnTheScreen();
    });

    test('Cancel stops after the current file', async () => {
        await renderSlowImport();

        await pressButton('Cancel');
        await advanceTime(COPY_MS);

        expect(screen.getByText('Imported 1 file')).toBeOnTheScreen();
        expect(screen.getByText('Cancelled 2 files')).toBeOnTheScreen();
    });

    test('the summary says that a duplicate was skipped', async () => {
        await renderFiles([FLAC_FIXTURE, FLAC_FIXTURE]);

        expect(screen.getByText('Skipped 1 duplicate')).toBeOnTheScreen();
    });

    test('a corrupt file shows an error row until it is dismissed', async () => {
        await renderFiles(['audio/html_content.mp3']);
        expect(screen.getByText("Can't read this file")).toBeOnTheScreen();

        await pressButton('Dismiss html_content.mp3');

        expect(screen.queryByText("Can't read this file")).toBeNull();
    });

    test('a file that another app opens is shown in Files', async () => {
        const phone = createTestPhone();
        await renderApp(phone);

        await runEvent(() =>
            phone.services.appLifecycle.openUrl(createExternalFile(phone, FLAC_FIXTURE).uri),
        );

        expect(queryRow(FLAC_TITLE)).toBeOnTheScreen();
    });

    test('a file that launches the app is shown in Files', async () => {
        const phone = createTestPhone();
        phone.services.appLifecycle.setLaunchUrl(createExternalFile(phone, FLAC_FIXTURE).uri);

        await renderApp(phone);

        expect(queryRow(FLAC_TITLE)).toBeOnTheScreen();
    });
});

describe('a row', () => {
    test('plays its own track when error rows are above it', async () => {
        const phone = await renderFiles(['audio/html_content.mp3', FLAC_FIXTURE, 'audio/no_tags.mp3']);

        await pressButton('no_tags');

        expect(phone.services.player.state.currentItem?.title).toBe('no_tags');
    });

    test('keeps an inline rating after a restart', async () => {
        const phone = await renderFiles([FLAC_FIXTURE]);

        await pressStar(FLAC_TITLE, 4);
        await renderApp(phone);
        await pressButton('Files');

        expect(getStarControl(FLAC_TITLE)).toHaveAccessibilityValue({ text: '4 stars' });
    });

    test('keeps its rating when it is renamed', async () => {
        await renderFiles(['audio/rating_40.flac']);

        await pressSwipeButton('Rename');
        await typeText('Name', 'Two Buttons');
        await pressButton('Save');

        expect(getStarControl('Two Buttons')).toHaveAccessibilityValue({ text: '2 stars' });
    });

    test('stays when its deletion is cancelled', async () => {
        await renderFiles([FLAC_FIXTURE]);
        await pressSwipeButton('Delete');

        await pressButton('Cancel');

        expect(queryRow(FLAC_TITLE)).toBeOnTheScreen();
    });

    test('is deleted after a confirmation', async () => {
        await renderFiles([FLAC_FIXTURE]);
        await pressSwipeButton('Delete');

        await pressButton('Delete');

        expect(queryRow(FLAC_TITLE)).toBeNull();
    });

    test('that is deleted while it plays gives way to the next track', async () => {
        const phone = await renderFiles(['audio/adts_no_tags.aac', 'audio/vbr_no_xing.mp3']);
        const row = screen.getByRole('button', { name: 'adts_no_tags' });
        await pressElement(row);

        await runEvent(() => fireEvent(row, 'longPress'));
        await pressButton('Delete');
        await pressButton('Delete');

        expect(phone.services.player.state.currentItem?.title).toBe('Quiet Then Gravel');
    });

    test('offers its swipe actions to screen readers', async () => {
        await renderFiles([FLAC_FIXTURE]);
        const row = screen.getByRole('button', { name: FLAC_TITLE });

        await runEvent(() =>
            fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'Rename' } }),
        );

        expect(screen.getByText('Rename file')).toBeOnTheScreen();
    });
});

describe('searching', () => {
    test('ignores case and accents', async () => {
        await renderFiles([FLAC_FIXTURE, 'audio/id3v24_utf8.mp3']);

        await typeText('Search 2 files', 'CREME');

        expect(queryRow('Crème Lantern')).toBeOnTheScreen();
        expect(queryRow(FLAC_TITLE)).toBeNull();
    });

    test('says when nothing matches', async () => {
        await renderFiles([FLAC_FIXTURE]);

        await typeText('Search 1 file', 'polka');

        expect(screen.getByText('No results')).toBeOnTheScreen();
    });
});

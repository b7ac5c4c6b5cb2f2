import { screen } from '@testing-library/react-native';
import type { FakeWatch } from '@dev/fakes/createFakeWatch';
import type { FakePlatform } from '@dev/fakes/FakeContext';
import { createTestDevice } from '@dev/testing/createTestDevice';
import { storeImportedTracks } from '@dev/testing/importFiles';
import { pressButton } from '@dev/testing/interactions';
import { chooseTrackAction, openTrackActions } from '@dev/testing/library';
import { renderApp, runEvent } from '@dev/testing/renderApp';
import { createTestTrack } from '@dev/testing/tracks';

async function renderFiles(platform: FakePlatform = 'ios'): Promise<FakeWatch> {
    const device = createTestDevice(platform);
    const store = await renderApp(device);
    await runEvent(() => storeImportedTracks(device, store, [createTestTrack({ title: 'Song' })]));
    await pressButton('Files');
    return device.services.watch;
}

async function renderTransfer(): Promise<FakeWatch> {
    const watch = await renderFiles();
    await chooseTrackAction('Song', 'Send to watch');
    return watch;
}

test.each([
    [0, 'Waiting…'],
    [0.4, 'Sending 40%'],
    [1, 'Waiting…'],
])('a transfer at fraction %d reads "%s"', async (fraction, expectedStatus) => {
    const watch = await renderTransfer();

    await runEvent(() => watch.setTransferProgress(fraction));

    expect(screen.getByText(expectedStatus, { exact: false })).toBeOnTheScreen();
});

test('an acknowledged file reads "On watch"', async () => {
    const watch = await renderTransfer();

    await runEvent(watch.completeTransfers);

    expect(screen.getByText(/On watch/)).toBeOnTheScreen();
});

test('a failure is shown in the row and in a notice', async () => {
    const watch = await renderTransfer();

    await runEvent(watch.failTransfers);

    expect(screen.getByText(/Not sent/)).toBeOnTheScreen();
    expect(screen.getByText(/Couldn't send “Song” to your watch/)).toBeOnTheScreen();
});

test('a failed transfer can be retried', async () => {
    const watch = await renderTransfer();
    await runEvent(watch.failTransfers);

    await chooseTrackAction('Song', 'Retry sending to watch');

    expect(watch.transfers.size).toBe(1);
});

test('a transfer can be stopped', async () => {
    const watch = await renderTransfer();

    await chooseTrackAction('Song', 'Stop sending to watch');

    expect(watch.transfers.size).toBe(0);
    expect(screen.getByText('MP3 · 3:00')).toBeOnTheScreen();
});

test('a file can be removed from the watch', async () => {
    const watch = await renderTransfer();
    await runEvent(watch.completeTransfers);

    await chooseTrackAction('Song', 'Remove from watch');

    expect(watch.storedFiles.size).toBe(0);
    expect(screen.getByText('MP3 · 3:00')).toBeOnTheScreen();
});

test.each([
    { isPaired: false, expectedHeading: 'No watch is paired' },
    { isPaired: true, expectedHeading: "Starling isn't on your watch" },
])('sending without a watch app says "$expectedHeading"', async ({ isPaired, expectedHeading }) => {
    const watch = await renderFiles();
    await runEvent(() => watch.setPairing({ isPaired, isAppInstalled: false }));

    await chooseTrackAction('Song', 'Send to watch');

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});

test('Android has no watch action', async () => {
    await renderFiles('android');

    await openTrackActions('Song');

    expect(screen.getByRole('button', { name: 'Rename' })).toBeOnTheScreen();
    expect(screen.queryByText(/watch/i, { includeHiddenElements: true })).toBeNull();
});

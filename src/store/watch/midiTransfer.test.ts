import { createTestDevice, SETTLE_MS } from '@dev/testing/createTestDevice';
import { importFiles } from '@dev/testing/importFiles';
import { createMidiFile, suspendRenders } from '@dev/testing/midi';
import { getTrackByTitle } from '@dev/testing/tracks';
import { selectRenderedAudioPath } from '../midiRenders/selectors';
import { selectWatchOperation, transferRequested } from './slice';
import { cancelTransfer } from './thunks';

/** Requests the transfer of a MIDI file, whose render lasts until `finishRender`. */
async function requestMidiTransfer() {
    const device = createTestDevice();
    const store = await device.launchApp();
    await importFiles(device, store, [createMidiFile('Etude', 3)]);
    const track = getTrackByTitle(store, 'Etude');
    const { resumeRenders } = suspendRenders(device);
    store.dispatch(transferRequested(track));
    await jest.advanceTimersByTimeAsync(SETTLE_MS);

    async function finishRender(): Promise<void> {
        resumeRenders();
        await jest.advanceTimersByTimeAsync(SETTLE_MS);
    }

    return { store, track, watch: device.services.watch, finishRender };
}

test('a MIDI transfer is preparing while the file is rendered', async () => {
    const { store, track } = await requestMidiTransfer();

    expect(selectWatchOperation(store.getState(), track.id)).toEqual({ phase: 'preparing' });
});

test('a MIDI transfer sends the rendered audio for conversion', async () => {
    const { store, track, watch, finishRender } = await requestMidiTransfer();

    await finishRender();

    expect(watch.transfers.get(track.id)?.file).toMatchObject({
        path: selectRenderedAudioPath(store.getState(), track),
        needsConversion: true,
    });
});

test('a MIDI transfer that is cancelled during the render sends nothing', async () => {
    const { store, track, watch, finishRender } = await requestMidiTransfer();

    await store.dispatch(cancelTransfer(track.id));
    await finishRender();

    expect(watch.transfers.size).toBe(0);
    expect(selectWatchOperation(store.getState(), track.id)).toBeUndefined();
});

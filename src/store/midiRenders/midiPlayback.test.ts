import { createTestDevice, SETTLE_MS, type TestDevice } from '@dev/testing/createTestDevice';
import { importFiles } from '@dev/testing/importFiles';
import { createMidiFile, readLoadedAudio, suspendRenders } from '@dev/testing/midi';
import { getTrackByTitle, playAllTracks } from '@dev/testing/tracks';
import { RENDERED_BYTES_PER_MS } from '@/services/midiRenderer/MidiRenderer';
import type { AppStore } from '../createStore';
import { importedTrackDeleted } from '../importedTracks/slice';
import { selectNotice } from '../notice/slice';
import { pausePlayback } from '../playback/thunks';
import { playTracks } from '../queue/thunks';
import { RENDER_DIRECTORY } from './renderCache';
import { renderMidiTrack } from './thunks';

async function launchWithMidiFiles(...titles: string[]) {
    const device = createTestDevice();
    const store = await device.launchApp();
    await importFiles(
        device,
        store,
        titles.map((title) => createMidiFile(title, 3)),
    );
    return { device, store, ...device.services };
}

async function playTitles(store: AppStore, ...titles: string[]): Promise<void> {
    const tracks = titles.map((title) => getTrackByTitle(store, title));
    store.dispatch(playTracks(tracks, { sourceName: 'Files' }));
    await jest.advanceTimersByTimeAsync(SETTLE_MS);
}

async function listRenderNames({ services }: TestDevice): Promise<string[]> {
    return (await services.fileSystem.listFiles(RENDER_DIRECTORY)).map(({ name }) => name);
}

/** Makes the file system report `size` for every file, so that a test need not write hundreds of megabytes. */
function reportFileSize({ services: { fileSystem } }: TestDevice, size: number): void {
    const { listFiles } = fileSystem;
    fileSystem.listFiles = async (directory) =>
        (await listFiles(directory)).map((file) => ({ ...file, size }));
}

describe('playback', () => {
    test('the rendered audio is as long as the track', async () => {
        const { device, store } = await launchWithMidiFiles('Etude');

        await playTitles(store, 'Etude');

        const audioMs = (await readLoadedAudio(device)).length / RENDERED_BYTES_PER_MS;
        expect(audioMs).toBeCloseTo(getTrackByTitle(store, 'Etude').durationMs, -1);
    });

    test('only the next MIDI track is rendered ahead', async () => {
        const { store, player } = await launchWithMidiFiles('Etude', 'Fugue', 'Gigue');

        await playTitles(store, 'Etude', 'Fugue', 'Gigue');

        expect(player.state.upcomingItems.map(({ title }) => title)).toEqual(['Fugue']);
    });

    test('rendering ahead follows the player to the next track', async () => {
        const { store, player } = await launchWithMidiFiles('Etude', 'Fugue', 'Gigue');
        await playTitles(store, 'Etude', 'Fugue', 'Gigue');

        await jest.advanceTimersByTimeAsync(3000);

        expect(player.state.upcomingItems.map(({ title }) => title)).toEqual(['Gigue']);
    });

    test('pausing cancels the render', async () => {
        const { device, store } = await launchWithMidiFiles('Etude');
        const { requests } = suspendRenders(device);
        await playTitles(store, 'Etude');

        store.dispatch(pausePlayback());

        expect(requests.map(({ signal }) => signal.aborted)).toEqual([true]);
    });

    test('a full disk is reported, and leaves no partial audio', async () => {
        const { store, fileSystem } = await launchWithMidiFiles('Etude');
        const pathsBefore = fileSystem.listAllPaths();
        fileSystem.setFreeByteCount(1000);

        await playTitles(store, 'Etude');

        expect(selectNotice(store.getState())?.message).toBe("Etude can't be played");
        expect(fileSystem.listAllPaths()).toEqual(pathsBefore);
    });

    test("a MIDI file of Android's library is rendered, and gets the duration that the library lacks", async () => {
        const device = createTestDevice('android');
        const { fileSystem, musicLibrary, player } = device.services;
        const { uri } = fileSystem.addExternalFile('Etude.mid', createMidiFile('Etude', 3).bytes);
        musicLibrary.setSongs([{ title: 'Etude', fileExtension: 'mid', url: uri, durationMs: 0 }]);
        const store = await device.launchApp();

        playAllTracks(store);
        await jest.advanceTimersByTimeAsync(SETTLE_MS);

        expect(player.state.currentItem?.url).toMatch(/\.wav$/);
        expect(getTrackByTitle(store, 'Etude').durationMs).toBe(3000);
    });
});

describe('the cache', () => {
    test('a render is reused after a restart', async () => {
        const { device, store, player } = await launchWithMidiFiles('Etude');
        await playTitles(store, 'Etude');
        const { requests } = suspendRenders(device);

        await playTitles(await device.launchApp(), 'Etude');

        expect(player.state.isPlaying).toBe(true);
        expect(requests).toEqual([]);
    });

    test('two simultaneous renders of a track share one file', async () => {
        const { device, store } = await launchWithMidiFiles('Etude');
        const render = renderMidiTrack(getTrackByTitle(store, 'Etude'), new AbortController().signal);

        await Promise.all([store.dispatch(render), store.dispatch(render)]);

        expect(await listRenderNames(device)).toHaveLength(1);
    });

    test('deleting a track deletes its render, and no other', async () => {
        const { device, store } = await launchWithMidiFiles('Etude', 'Fugue');
        await playTitles(store, 'Etude', 'Fugue');
        const [etudeName] = await listRenderNames(device);

        store.dispatch(importedTrackDeleted(getTrackByTitle(store, 'Fugue')));
        await jest.advanceTimersByTimeAsync(SETTLE_MS);

        expect(await listRenderNames(device)).toEqual([etudeName]);
    });

    test('at 500 MB, the oldest render is deleted', async () => {
        const { device, store } = await launchWithMidiFiles('Etude', 'Fugue', 'Gigue');
        reportFileSize(device, 250e6);
        await playTitles(store, 'Etude');
        await playTitles(store, 'Fugue');
        const [, fugueName] = await listRenderNames(device);

        await playTitles(store, 'Gigue');

        expect(await listRenderNames(device)).toEqual([fugueName, expect.any(String)]);
    });

    test('the playing track is kept even if it exceeds the limit', async () => {
        const { device, store } = await launchWithMidiFiles('Etude', 'Fugue');
        reportFileSize(device, 600e6);

        await playTitles(store, 'Etude', 'Fugue');

        expect(await listRenderNames(device)).toHaveLength(2);
    });

    test('a nearly full device keeps no earlier render', async () => {
        const { device, store, fileSystem } = await launchWithMidiFiles('Etude', 'Fugue');
        fileSystem.setFreeByteCount(50e6);
        await playTitles(store, 'Etude');

        await playTitles(store, 'Fugue');

        expect(await listRenderNames(device)).toHaveLength(1);
    });

    test('a deleted render is not handed to the player', async () => {
        const { store, fileSystem, player } = await launchWithMidiFiles('Etude', 'Fugue', 'Gigue');
        fileSystem.setFreeByteCount(50e6);
        await playTitles(store, 'Gigue');

        await playTitles(store, 'Etude', 'Fugue', 'Gigue');

        expect(player.state.upcomingItems.map(({ title }) => title)).toEqual(['Fugue']);
    });
});

import { SETTLE_MS } from '@dev/testing/createTestDevice';
import { createTestTrack, getTrackByTitle, launchWithSongs } from '@dev/testing/tracks';
import type { AppStore } from '../createStore';
import { importedTrackDeleted, importedTracksStored } from '../importedTracks/slice';
import { playlistTracksChanged } from '../playlistTracks/slice';
import { selectAllTracks } from '../tracks/selectors';
import { loadPlaylistTracks, selectListedTracks, selectUserTrackIds } from './selectors';
import { playlistDeleted } from './slice';
import { addPlaylistTracks, createPlaylist, movePlaylistTrack } from './thunks';

async function launchWithPlaylist() {
    const { device, store } = await launchWithSongs(['A', 'B', 'C']);
    const id = store.dispatch(createPlaylist('Mix'));
    store.dispatch(addPlaylistTracks(id, selectAllTracks(store.getState())));
    await jest.advanceTimersByTimeAsync(SETTLE_MS);
    return { device, store, id };
}

function getTitles(store: AppStore, id: string): string[] | undefined {
    return selectListedTracks(store.getState(), { kind: 'user', id })?.map((track) => track.title);
}

test('a playlist persists after a restart', async () => {
    const { device, id } = await launchWithPlaylist();

    expect(getTitles(await device.launchApp(), id)).toEqual(['A', 'B', 'C']);
});

test('a track is not added twice', async () => {
    const { store, id } = await launchWithPlaylist();

    store.dispatch(addPlaylistTracks(id, [getTrackByTitle(store, 'A')]));

    expect(getTitles(store, id)).toEqual(['A', 'B', 'C']);
});

test('a move counts only the tracks that the device has', async () => {
    const { store, id } = await launchWithPlaylist();
    const trackIds = ['library:missing', ...selectUserTrackIds(store.getState(), id)];
    store.dispatch(playlistTracksChanged({ playlistId: id, trackIds }));

    store.dispatch(movePlaylistTrack(id, 0, 2));

    expect(getTitles(store, id)).toEqual(['B', 'C', 'A']);
});

test('moving the first track up changes nothing', async () => {
    const { store, id } = await launchWithPlaylist();

    store.dispatch(movePlaylistTrack(id, 0, -1));

    expect(getTitles(store, id)).toEqual(['A', 'B', 'C']);
});

test('deleting a file removes it from playlists', async () => {
    const { store, id } = await launchWithPlaylist();
    const file = createTestTrack();
    store.dispatch(importedTracksStored([file]));
    store.dispatch(addPlaylistTracks(id, [file]));

    store.dispatch(importedTrackDeleted(file));

    expect(selectUserTrackIds(store.getState(), id)).not.toContain(file.id);
});

test('deleting a playlist leaves none of its rows in storage', async () => {
    const { device, store, id } = await launchWithPlaylist();

    store.dispatch(playlistDeleted(id));
    await jest.advanceTimersByTimeAsync(SETTLE_MS);

    expect(await device.services.storage.getAllKeys()).not.toContainEqual(expect.stringContaining(id));
});

test.each(['user', 'smart', 'library', 'shared'] as const)(
    'a missing %s playlist has null tracks',
    async (kind) => {
        const { store } = await launchWithPlaylist();

        expect(await loadPlaylistTracks(store.getState(), { kind, id: 'missing' })).toBeNull();
    },
);

import { SETTLE_MS } from '@dev/testing/createTestDevice';
import { importFiles } from '@dev/testing/importFiles';
import { getTrackByTitle, launchWithSongs } from '@dev/testing/tracks';
import { MAX_LRC_FILE_SIZE } from '@/domain/files/importRefusal';
import { encodeText } from '@/domain/text/encodeText';
import type { AppStore } from '../createStore';
import { selectShownLyrics } from '../lyricsSearch/selectors';
import { lyricsOpened } from '../lyricsSearch/slice';
import { findOnlineLyrics } from '../lyricsSearch/thunks';
import { settingsChanged } from '../settings/slice';
import { flushStorage } from '../storage/thunks';
import { selectAttachedLyrics, selectLyricsSegments } from './selectors';
import { lyricsAttached, lyricsRemoved, onlineLyricsCached } from './slice';

async function openLyrics(store: AppStore, trackId: string) {
    store.dispatch(lyricsOpened(trackId));
    await jest.advanceTimersByTimeAsync(SETTLE_MS);
    return selectShownLyrics(store.getState(), trackId);
}

async function launchWithEmbeddedLyrics() {
    const launch = await launchWithSongs([]);
    await importFiles(launch.device, launch.store, ['audio/lyrics_lrc.flac']);
    return { ...launch, trackId: getTrackByTitle(launch.store, 'Reed Bed').id };
}

async function launchWithAutomaticLookup() {
    const launch = await launchWithSongs(['Canopy']);
    launch.store.dispatch(settingsChanged({ findLyricsAutomatically: true }));
    return { ...launch, trackId: getTrackByTitle(launch.store, 'Canopy').id };
}

describe('priority', () => {
    test('embedded lyrics come before cached ones', async () => {
        const { store, trackId } = await launchWithEmbeddedLyrics();
        store.dispatch(onlineLyricsCached({ trackId, text: 'Cached', fetchedAt: 0 }));

        expect((await openLyrics(store, trackId))?.lines[0]?.text).toBe('Heron on one leg');
    });

    test('an attached file comes before embedded lyrics', async () => {
        const { store, trackId } = await launchWithEmbeddedLyrics();
        store.dispatch(lyricsAttached([{ trackId, text: 'Attached' }]));

        expect((await openLyrics(store, trackId))?.kind).toBe('lrc');
    });
});

describe('the automatic lookup', () => {
    test('skips a track that has lyrics', async () => {
        const { store, services, trackId } = await launchWithEmbeddedLyrics();
        store.dispatch(settingsChanged({ findLyricsAutomatically: true }));

        await openLyrics(store, trackId);

        expect(services.lyricsProvider.requests).toEqual([]);
    });

    test('does not bring removed lyrics back', async () => {
        const { store, trackId } = await launchWithAutomaticLookup();
        await openLyrics(store, trackId);

        store.dispatch(lyricsRemoved({ trackId, kind: 'online' }));

        expect(await openLyrics(store, trackId)).toBeNull();
    });
});

describe('storage', () => {
    test('cached lyrics are shown offline after a restart', async () => {
        const { device, store, trackId } = await launchWithAutomaticLookup();
        await openLyrics(store, trackId);
        device.services.network.setOnline(false);

        expect((await openLyrics(await device.launchApp(), trackId))?.kind).toBe('online');
    });

    test('a failed request caches nothing', async () => {
        const { store, services } = await launchWithSongs(['Canopy']);
        const previousLyrics = store.getState().lyrics;
        services.lyricsProvider.setMode('fail');

        store.dispatch(findOnlineLyrics(getTrackByTitle(store, 'Canopy')));
        await jest.advanceTimersByTimeAsync(SETTLE_MS);

        expect(store.getState().lyrics).toBe(previousLyrics);
    });

    test('a full cache evicts its oldest lyrics, and never attached ones', async () => {
        const { store } = await launchWithSongs([]);
        const text = 'la'.repeat(200_000);
        const trackIds = ['a', 'b', 'c'];
        store.dispatch(lyricsAttached([{ trackId: 'a', text }]));

        trackIds.forEach((trackId) => store.dispatch(onlineLyricsCached({ trackId, text, fetchedAt: 0 })));

        const state = store.getState();
        expect(trackIds.filter((trackId) => selectLyricsSegments(state, trackId, 'online'))).toEqual([
            'b',
            'c',
        ]);
        expect(selectAttachedLyrics(state)).toHaveLength(1);
    });

    test('the largest .lrc file makes no row above 256 KB', async () => {
        const { store, services } = await launchWithSongs([]);
        store.dispatch(lyricsAttached([{ trackId: 'a', text: '歌'.repeat(MAX_LRC_FILE_SIZE / 3) }]));
        await store.dispatch(flushStorage());

        const rows = await services.storage.getMany(await services.storage.getAllKeys());

        const rowSizes = Object.values(rows).map((text) => encodeText(text ?? '').length);
        expect(Math.max(...rowSizes)).toBeLessThan(256_000);
    });

    test('a character that spans two segments survives a restart', async () => {
        const { device, store } = await launchWithSongs([]);
        const attachments = [{ trackId: 'a', text: `x${'🌙'.repeat(500)}` }];
        store.dispatch(lyricsAttached(attachments));
        await store.dispatch(flushStorage());

        expect(selectAttachedLyrics((await device.launchApp()).getState())).toEqual(attachments);
    });
});

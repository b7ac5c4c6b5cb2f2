import { hashText } from '@/domain/text/hashText';
import { selectIsLibrarySettled } from '@/store/library/selectors';
import { appLaunched } from '@/store/lifecycle/actions';
import { COVER_URLS } from '../demo/covers';
import { createDemoSongs, DEMO_PLAYLISTS, getDemoAudioUrl } from '../demo/demoLibrary';
import { generateSongs } from '../demo/generateSongs';
import { seedDemoFiles } from '../demo/seedDemoFiles';
import { seedDemoPlaylists } from '../demo/seedDemoPlaylists';
import { seedDemoQueue } from '../demo/seedDemoQueue';
import { seedDemoRatings } from '../demo/seedDemoRatings';
import { seedDemoSchedules } from '../demo/seedDemoSchedules';
import type { FakeSong } from '../fakes/createFakeMusicLibrary';
import type { Preview } from './createPreview';
import { prepareNotifications } from './previewNotifications';
import { getPreviewOption } from './previewOptions';
import { waitForStoreState } from './waitForStoreState';

const LARGE_SONG_COUNT = 50_000;

function createLargeLibrary(): FakeSong[] {
    const coverUrls = Object.values(COVER_URLS);
    return generateSongs(LARGE_SONG_COUNT, 1).map((song) => ({
        ...song,
        url: getDemoAudioUrl(song.title, song.durationMs),
        artworkUrl: coverUrls[hashText(song.album) % (coverUrls.length + 1)],
    }));
}

/** Fills the fake library and launches the app. A scenario's first launch also adds what a user would have made. */
export async function launchScenario(preview: Preview): Promise<void> {
    const { store, services } = preview;
    const scenario = getPreviewOption('scenario');
    const isFirstLaunch = (await services.storage.getAllKeys()).length === 0;

    if (scenario === 'empty') {
        services.musicLibrary.setAccess('undetermined');
    } else {
        services.musicLibrary.setSongs(scenario === 'large' ? createLargeLibrary() : createDemoSongs());
        services.musicLibrary.setPlaylists(DEMO_PLAYLISTS);
    }
    prepareNotifications(preview);
    store.dispatch(appLaunched());

    if (isFirstLaunch && scenario !== 'empty') {
        await waitForStoreState(store, selectIsLibrarySettled);
        seedDemoRatings(preview);
        seedDemoQueue(preview);
        await seedDemoFiles(preview);
        await seedDemoPlaylists(preview);
        await seedDemoSchedules(preview);
    }
}

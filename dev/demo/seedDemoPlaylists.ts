import { createSmartPlaylist } from '@/domain/smartPlaylists/smartPlaylist';
import { TEMPLATES } from '@/domain/smartPlaylists/templates';
import { t } from '@/i18n';
import { selectLibraryTracks } from '@/store/library/selectors';
import { addPlaylistTracks, createPlaylist } from '@/store/playlists/thunks';
import { smartPlaylistStored } from '@/store/smartPlaylists/slice';
import type { Preview } from '../preview/createPreview';

const USER_PLAYLISTS = [
    { name: 'Kitchen Dancing', songIndexes: [11, 26, 21, 28, 31, 13] },
    { name: 'Long Train Ride', songIndexes: [16, 1, 22, 7, 17, 24, 4, 20] },
];

export async function seedDemoPlaylists({ store }: Preview): Promise<void> {
    for (const templateName of ['topRated', 'unrated', 'forgottenFavorites'] as const) {
        const name = t(`playlists.templates.${templateName}`);
        store.dispatch(smartPlaylistStored(createSmartPlaylist(name, TEMPLATES[templateName])));
    }
    const libraryTracks = selectLibraryTracks(store.getState());
    for (const { name, songIndexes } of USER_PLAYLISTS) {
        const tracks = songIndexes.flatMap((index) => libraryTracks[index] ?? []);
        store.dispatch(addPlaylistTracks(store.dispatch(createPlaylist(name)), tracks));
    }
}

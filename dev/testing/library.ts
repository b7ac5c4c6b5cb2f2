import { fireEvent, screen, within } from '@testing-library/react-native';
import type { RatingValues } from '@/domain/ratings/rating';
import type { AppStore } from '@/store/createStore';
import { importedTracksStored } from '@/store/importedTracks/slice';
import { editRatings } from '@/store/ratings/thunks';
import type { FakeSong } from '../fakes/createFakeMusicLibrary';
import { pressButton, pressElement } from './interactions';
import { advanceTime, createTestPhone, renderApp, runEvent } from './renderApp';
import { createTestTrack, getTrackByTitle } from './tracks';

export const LIBRARY_SONGS: FakeSong[] = [
    { title: 'Lichen', artist: 'Fern Radio', album: 'Understory', trackNumber: 1 },
    { title: 'Canopy', artist: 'Fern Radio', album: 'Understory', trackNumber: 2 },
    { title: 'Glaze', artist: 'The Paper Kilns', album: 'Doorways', trackNumber: 1 },
];

/** Launches the app on a library of `songs`, and opens the Songs tab. */
export async function renderLibrary(songs = LIBRARY_SONGS, phone = createTestPhone()) {
    phone.services.musicLibrary.setSongs(songs);
    const store = await renderApp(phone);
    await pressButton('Library');
    return { phone, store, player: phone.services.player };
}

export function openTab(tabName: string): Promise<void> {
    return pressElement(screen.getByTestId(`tab-${tabName}`));
}

/** Lists the titles of the track rows on the screen, from the top. */
export function getRowTitles(): string[] {
    const list = screen.getByTestId('track-list');
    const renderedLabels = within(list)
        .getAllByRole('adjustable')
        .map(({ props }) => props.accessibilityLabel ?? props['aria-label']);
    // FlashList recycles rows, so their order in the tree is not their order on the screen.
    let owner = list;
    while (!owner.props.data && owner.parent) {
        owner = owner.parent;
    }
    const titles: string[] = owner.props.data.map(({ title }: { title: string }) => title);
    return titles.filter((title) => renderedLabels.includes(`Rating for ${title}`));
}

export async function openTrackActions(title: string): Promise<void> {
    fireEvent(screen.getByRole('button', { name: title }), 'longPress');
    await advanceTime();
}

export async function chooseTrackAction(title: string, actionTitle: string): Promise<void> {
    await openTrackActions(title);
    await pressButton(actionTitle);
}

export async function chooseMenuAction(actionTitle: string): Promise<void> {
    await pressButton('More');
    await pressButton(actionTitle);
}

/** Sets ratings by track title, without the screens. */
export function rateTracks(store: AppStore, ratings: Record<string, Partial<RatingValues>>): Promise<void> {
    const edits = Object.entries(ratings).map(([title, values]) => ({
        target: getTrackByTitle(store, title),
        values,
    }));
    return runEvent(() => store.dispatch(editRatings(edits)));
}

export function addImportedTrack(store: AppStore, title: string): Promise<void> {
    return runEvent(() => store.dispatch(importedTracksStored([createTestTrack({ title })])));
}

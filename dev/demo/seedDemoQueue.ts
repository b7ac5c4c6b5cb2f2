import { EMPTY_QUEUE } from '@/domain/queue/queue';
import { selectLibraryTracks } from '@/store/library/selectors';
import { replaceQueue } from '@/store/queue/thunks';
import type { Preview } from '../preview/createPreview';

/** Queues the first album, paused, so that the preview opens on the main screen at work. */
export function seedDemoQueue({ store }: Preview): void {
    const tracks = selectLibraryTracks(store.getState());
    const sourceName = tracks[0]?.album ?? null;
    const trackIds = tracks.filter((track) => track.album === sourceName).map((track) => track.id);
    store.dispatch(
        replaceQueue({ ...EMPTY_QUEUE, trackIds, sourceName }, { shouldPlay: false, positionMs: 14_000 }),
    );
}

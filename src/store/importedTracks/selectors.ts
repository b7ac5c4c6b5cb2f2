import { compareTitles } from '@/domain/browse/titleOrder';
import { compareText } from '@/domain/text/foldText';
import type { Track } from '@/domain/tracks/track';
import { createSingleEntrySelector } from '../createSingleEntrySelector';
import { selectImportedTracks } from '../tracks/selectors';

function compareImportOrder(left: Track, right: Track): number {
    return (
        right.addedAt - left.addedAt ||
        compareText(left.foldedAlbum, right.foldedAlbum) ||
        (left.discNumber ?? 1) - (right.discNumber ?? 1) ||
        (left.trackNumber ?? 0) - (right.trackNumber ?? 0) ||
        compareTitles(left, right)
    );
}

/** The newest pick comes first. Its files share one `addedAt`, so each of its albums is in playing order. */
export const selectSortedImportedTracks = createSingleEntrySelector([selectImportedTracks], (tracks) =>
    [...tracks].sort(compareImportOrder),
);

/** The display names of renamed files, by rating key. Their rating records keep the imported title. */
export const selectRenamedTitles = createSingleEntrySelector([selectImportedTracks], (tracks) => {
    const renamedTracks = tracks.filter((track) => track.originalTitle !== null);
    return new Map(renamedTracks.map((track) => [track.ratingKey, track.title]));
});

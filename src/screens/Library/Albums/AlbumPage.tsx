import Star from 'lucide-react-native/icons/star';
import { useCallback } from 'react';
import styled from 'styled-components/native';
import { useOpenSheet } from '@/components/sheets/SheetProvider';
import { BodyText } from '@/components/Typography';
import { getDiscNumber, type Album } from '@/domain/browse/albums';
import { t } from '@/i18n';
import { joinDetails } from '@/i18n/format';
import { BatchRatingSheet } from '@/screens/sheets/BatchRatingSheet';
import { useAppSelector } from '@/store/hooks';
import { CollectionPage } from '../collection/CollectionPage';
import { MissingPage } from '../collection/MissingPage';
import type { GetRowDetails } from '../components/TrackListRow';
import type { TabScreenProps } from '../routes';

const TrackNumber = styled(BodyText)`
    min-width: 20px;
    font-variant: tabular-nums;
`;

/** Returns "Disc 2" for the first track of each disc of an album that has several. */
function getDiscHeading({ tracks }: Album, index: number): string | undefined {
    const getDiscAt = (trackIndex: number) => tracks[trackIndex] && getDiscNumber(tracks[trackIndex]);
    const number = getDiscAt(index) ?? 1;
    const hasSeveralDiscs = getDiscAt(0) !== getDiscAt(tracks.length - 1);
    return hasSeveralDiscs && number !== getDiscAt(index - 1) ? t('browse.disc', { number }) : undefined;
}

function AlbumDetails({ album }: { album: Album }) {
    const openSheet = useOpenSheet();
    const getRowDetails = useCallback<GetRowDetails>(
        (track, index) => ({
            heading: getDiscHeading(album, index),
            leading: <TrackNumber $color="secondaryText">{track.trackNumber ?? index + 1}</TrackNumber>,
            caption: track.artist === album.artist ? null : track.artist,
        }),
        [album],
    );
    return (
        <CollectionPage
            title={album.title ?? t('common.unknownAlbum')}
            subtitle={joinDetails(album.artist ?? t('common.unknownArtist'), album.year?.toString())}
            tracks={album.tracks}
            getRowDetails={getRowDetails}
            firstActions={[
                {
                    icon: Star,
                    title: t('browse.actions.rateAlbum'),
                    onPress: () => openSheet(<BatchRatingSheet tracks={album.tracks} />),
                },
            ]}
        />
    );
}

export function AlbumPage({ route }: TabScreenProps<'Album'>) {
    const album = useAppSelector((state) => state.browseIndex.albums.groupsById.get(route.params.id));
    return album ? <AlbumDetails album={album} /> : <MissingPage />;
}

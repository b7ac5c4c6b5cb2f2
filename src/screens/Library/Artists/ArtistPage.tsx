import { useMemo } from 'react';
import { FlatList } from 'react-native';
import { getAlbumId } from '@/domain/browse/albums';
import type { Artist } from '@/domain/browse/artists';
import { t } from '@/i18n';
import { useAppSelector } from '@/store/hooks';
import { PAGE_MARGIN } from '@/theme';
import { AlbumCard } from '../Albums/AlbumCard';
import { CollectionPage } from '../collection/CollectionPage';
import { MissingPage } from '../collection/MissingPage';
import { ListHeading } from '../components/ListHeading';
import type { GetRowDetails } from '../components/TrackListRow';
import type { TabScreenProps } from '../routes';

const ALBUM_CARD_WIDTH = 132;

const getRowDetails: GetRowDetails = (track) => ({ caption: track.album ?? t('common.unknownAlbum') });

function ArtistAlbums({ artist }: { artist: Artist }) {
    const albumsById = useAppSelector((state) => state.browseIndex.albums.groupsById);
    const albums = useMemo(
        () => Array.from(new Set(artist.tracks.map(getAlbumId))).flatMap((id) => albumsById.get(id) ?? []),
        [artist, albumsById],
    );
    return (
        <FlatList
            horizontal
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={{ gap: 12, paddingTop: 4, paddingHorizontal: PAGE_MARGIN }}
            initialNumToRender={3}
            windowSize={3}
            data={albums}
            renderItem={({ item }) => <AlbumCard album={item} width={ALBUM_CARD_WIDTH} />}
        />
    );
}

export function ArtistPage({ route }: TabScreenProps<'Artist'>) {
    const artist = useAppSelector((state) => state.browseIndex.artists.groupsById.get(route.params.id));
    if (!artist) {
        return <MissingPage />;
    }
    return (
        <CollectionPage
            title={artist.name ?? t('common.unknownArtist')}
            tracks={artist.tracks}
            getRowDetails={getRowDetails}
        >
            <ListHeading>{t('browse.tabs.Albums')}</ListHeading>
            <ArtistAlbums artist={artist} />
            <ListHeading>{t('browse.tabs.Songs')}</ListHeading>
        </CollectionPage>
    );
}

import { memo } from 'react';
import styled from 'styled-components/native';
import { Artwork, THUMBNAIL_SIZE } from '@/components/artwork/Artwork';
import { LinkRow } from '@/components/lists/LinkRow';
import { AverageStars, describeAverage } from '@/components/rating/AverageStars';
import { Screen } from '@/components/screen/Screen';
import type { Artist } from '@/domain/browse/artists';
import { ARTIST_SORTS } from '@/domain/browse/listOptions';
import { findCoverTrack } from '@/domain/browse/trackGroup';
import { t } from '@/i18n';
import { joinDetails } from '@/i18n/format';
import { selectArtistList } from '@/store/browse/selectors';
import { listOptionsChanged } from '@/store/browse/slice';
import { useAppDispatch } from '@/store/hooks';
import { TabContent } from '../components/TabContent';
import { TabList } from '../components/TabList';
import { TabTitleBar } from '../components/TabTitleBar';
import { useRatingSummary } from '../hooks/useRatingSummary';
import { useTabResults } from '../hooks/useTabResults';
import { useTabNavigation } from '../routes';

const CircleMask = styled.View`
    overflow: hidden;
    border-radius: ${THUMBNAIL_SIZE / 2}px;
`;

const ArtistRow = memo(function ArtistRow({ artist }: { artist: Artist }) {
    const navigation = useTabNavigation();
    const summary = useRatingSummary(artist.tracks);
    const coverTrack = findCoverTrack(artist.tracks);
    const caption = t('common.trackCount', { count: artist.tracks.length });
    return (
        <LinkRow
            title={artist.name ?? t('common.unknownArtist')}
            caption={caption}
            aria-valuetext={joinDetails(caption, describeAverage(summary))}
            leading={<CircleMask>{coverTrack && <Artwork track={coverTrack} />}</CircleMask>}
            trailing={<AverageStars summary={summary} />}
            onPress={() => navigation.navigate('Artist', { id: artist.id })}
        />
    );
});

export function ArtistsTab() {
    const dispatch = useAppDispatch();
    const results = useTabResults(selectArtistList);
    const sort = results.options.artistSort;

    return (
        <Screen>
            <TabTitleBar
                title={t('browse.tabs.Artists')}
                results={results}
                sorts={ARTIST_SORTS}
                sort={sort}
                onSortChange={(artistSort) => dispatch(listOptionsChanged({ artistSort }))}
            />
            <TabContent results={results} searchPlaceholder={t('browse.search.artists')}>
                <TabList
                    data={results.items}
                    listKey={results.listKey}
                    isAlphabetical={sort === 'name'}
                    renderItem={({ item }) => <ArtistRow artist={item} />}
                />
            </TabContent>
        </Screen>
    );
}

import CircleCheck from 'lucide-react-native/icons/circle-check';
import Shuffle from 'lucide-react-native/icons/shuffle';
import Zap from 'lucide-react-native/icons/zap';
import styled from 'styled-components/native';
import { Button } from '@/components/buttons/Button';
import { Row } from '@/components/Layout';
import { Screen } from '@/components/screen/Screen';
import { SONG_SORTS } from '@/domain/browse/listOptions';
import type { Track } from '@/domain/tracks/track';
import { t } from '@/i18n';
import { useStartQuickRate } from '@/screens/QuickRate/useStartQuickRate';
import { selectSongList } from '@/store/browse/selectors';
import { listOptionsChanged } from '@/store/browse/slice';
import { selectIndexedSongs } from '@/store/browseIndex/selectors';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { playTracks } from '@/store/queue/thunks';
import { PAGE_MARGIN } from '@/theme';
import { SelectionBar } from '../components/SelectionBar';
import { TabContent } from '../components/TabContent';
import { TabTitleBar } from '../components/TabTitleBar';
import { TrackList } from '../components/TrackList';
import { useTabResults } from '../hooks/useTabResults';
import { useTrackSelection } from '../hooks/useTrackSelection';

const Buttons = styled(Row)`
    padding: 4px ${PAGE_MARGIN}px 8px;
`;

function SongButtons({ songs }: { songs: readonly Track[] }) {
    const dispatch = useAppDispatch();
    const startQuickRate = useStartQuickRate();
    const shuffleSongs = () =>
        dispatch(playTracks(songs, { sourceName: t('browse.tabs.Songs'), shuffle: true }));
    return (
        <Buttons $gap={8}>
            <Button fillsRow icon={Zap} title={t('quickRate.title')} onPress={() => startQuickRate(songs)} />
            <Button fillsRow icon={Shuffle} title={t('player.shuffle')} onPress={shuffleSongs} />
        </Buttons>
    );
}

export function SongsTab() {
    const dispatch = useAppDispatch();
    const selection = useTrackSelection();
    const results = useTabResults(selectSongList);
    const songCount = useAppSelector(selectIndexedSongs).length;
    const { items: songs, options, appliedQuery } = results;
    const title = t('browse.tabs.Songs');

    return (
        <Screen>
            {selection.selectedTracks ? (
                <SelectionBar selection={selection} listedTracks={songs} />
            ) : (
                <TabTitleBar
                    title={title}
                    results={results}
                    isFilteredByRating={options.ratingFilter !== 'all'}
                    sorts={SONG_SORTS}
                    sort={options.songSort}
                    onSortChange={(songSort) => dispatch(listOptionsChanged({ songSort }))}
                    extraActions={[
                        {
                            icon: CircleCheck,
                            title: t('browse.selection.start'),
                            onPress: () => selection.selectTracks([]),
                        },
                    ]}
                />
            )}
            <TabContent
                results={results}
                searchPlaceholder={t('browse.search.songs', { count: songCount })}
                hasRatingFilter
            >
                <TrackList
                    tracks={songs}
                    sourceName={title}
                    selection={selection}
                    listKey={results.listKey}
                    isAlphabetical={options.songSort === 'title'}
                    ListHeaderComponent={appliedQuery === '' ? <SongButtons songs={songs} /> : null}
                />
            </TabContent>
        </Screen>
    );
}

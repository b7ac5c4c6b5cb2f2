import { SafeAreaList } from '@/components/lists/SafeAreaList';
import { ListSheet } from '@/components/sheets/ListSheet';
import { TrackRow } from '@/components/tracks/TrackRow';
import type { Track } from '@/domain/tracks/track';
import { t } from '@/i18n';
import { useAppDispatch } from '@/store/hooks';
import { playTracks } from '@/store/queue/thunks';

/** Lists the tracks that one statistic counts, as rows that play and rate. */
export function TracksSheet({ title, tracks }: { title: string; tracks: readonly Track[] }) {
    const dispatch = useAppDispatch();
    return (
        <ListSheet title={title} caption={t('common.trackCount', { count: tracks.length })}>
            <SafeAreaList
                data={tracks}
                keyExtractor={(track) => track.id}
                renderItem={({ item, index }) => (
                    <TrackRow
                        track={item}
                        onPress={() => dispatch(playTracks(tracks, { sourceName: title, startIndex: index }))}
                    />
                )}
            />
        </ListSheet>
    );
}

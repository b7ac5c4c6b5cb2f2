import { FlashList } from '@shopify/flash-list';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ListSheet } from '@/components/sheets/ListSheet';
import { TrackRow } from '@/components/tracks/TrackRow';
import type { Track } from '@/domain/tracks/track';
import { t } from '@/i18n';
import { useAppDispatch } from '@/store/hooks';
import { playTracks } from '@/store/queue/thunks';

/** The tracks behind a figure. They play and rate in place. */
export function TracksSheet({ title, tracks }: { title: string; tracks: readonly Track[] }) {
    const dispatch = useAppDispatch();
    const { bottom } = useSafeAreaInsets();
    return (
        <ListSheet title={title} caption={t('history.trackCount', { count: tracks.length })}>
            <FlashList
                data={tracks}
                keyExtractor={(track) => track.id}
                contentContainerStyle={{ paddingBottom: bottom + 16 }}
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

import { FlashList } from '@shopify/flash-list';
import { LargeTitleBar } from '@/components/screen/LargeTitleBar';
import { Screen } from '@/components/screen/Screen';
import { TrackRow } from '@/components/tracks/TrackRow';
import { t } from '@/i18n';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { playTracks } from '@/store/queue/thunks';
import { selectAllTracks } from '@/store/tracks/selectors';
import { TAB_LIST_PROPS } from '../tabListProps';

export function SongsTab() {
    const dispatch = useAppDispatch();
    const tracks = useAppSelector(selectAllTracks);
    const sourceName = t('browse.tabs.Songs');
    return (
        <Screen>
            <LargeTitleBar title={sourceName} />
            <FlashList
                {...TAB_LIST_PROPS}
                data={tracks}
                renderItem={({ item, index }) => (
                    <TrackRow
                        track={item}
                        onPress={() => dispatch(playTracks(tracks, { sourceName, startIndex: index }))}
                    />
                )}
            />
        </Screen>
    );
}

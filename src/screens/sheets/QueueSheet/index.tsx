import { useMemo, useState } from 'react';
import ReorderableList from 'react-native-reorderable-list';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TextButton } from '@/components/buttons/TextButton';
import { ListSheet } from '@/components/sheets/ListSheet';
import { createOccurrenceKeys } from '@/domain/collections/arrays';
import { t } from '@/i18n';
import { joinDetails } from '@/i18n/format';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { moveQueuedTrack } from '@/store/queue/thunks';
import { QueueRow } from './QueueRow';

/** The list holds a range of the queue that grows by this many entries, so a long queue opens at once. */
const PAGE_SIZE = 100;
const EARLIER_PAGE_SIZE = 10;
const INITIAL_EARLIER_COUNT = 2;

export function QueueSheet() {
    const dispatch = useAppDispatch();
    const { bottom } = useSafeAreaInsets();
    const trackIds = useAppSelector((state) => state.queue.trackIds);
    const currentIndex = useAppSelector((state) => state.queue.currentIndex);
    const sourceName = useAppSelector((state) => state.queue.sourceName);
    const [isEditing, setIsEditing] = useState(false);
    const [startIndex, setStartIndex] = useState(Math.max(0, currentIndex - INITIAL_EARLIER_COUNT));
    const [endIndex, setEndIndex] = useState(currentIndex + PAGE_SIZE);
    const rowKeys = useMemo(
        () => createOccurrenceKeys(trackIds.slice(startIndex, endIndex)),
        [trackIds, startIndex, endIndex],
    );
    const position = t('player.queue.position', { position: currentIndex + 1, count: trackIds.length });

    return (
        <ListSheet
            title={t('player.queue.title')}
            caption={trackIds.length > 0 ? joinDetails(position, sourceName) : t('player.empty.title')}
            action={
                <TextButton
                    title={t(isEditing ? 'common.done' : 'common.edit')}
                    onPress={() => setIsEditing(!isEditing)}
                />
            }
        >
            <ReorderableList
                data={rowKeys}
                keyExtractor={(rowKey) => rowKey}
                renderItem={({ index }) => <QueueRow queueIndex={startIndex + index} isEditing={isEditing} />}
                onReorder={({ from, to }) => dispatch(moveQueuedTrack(startIndex + from, startIndex + to))}
                onEndReached={() => setEndIndex(startIndex + rowKeys.length + PAGE_SIZE)}
                windowSize={5}
                contentContainerStyle={{ paddingBottom: bottom + 16 }}
                ListHeaderComponent={
                    startIndex > 0 ? (
                        <TextButton
                            title={t('player.queue.showEarlier')}
                            onPress={() => setStartIndex(Math.max(0, startIndex - EARLIER_PAGE_SIZE))}
                        />
                    ) : null
                }
            />
        </ListSheet>
    );
}

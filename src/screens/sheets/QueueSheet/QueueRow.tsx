import { EditableTrackRow } from '@/components/tracks/EditableTrackRow';
import { t } from '@/i18n';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { cueTrack } from '@/store/playback/thunks';
import { selectQueuedTrack } from '@/store/queue/selectors';
import { moveQueuedTrack, removeQueuedTrack } from '@/store/queue/thunks';

/** Renders nothing for a track that the last library scan did not find. */
export function QueueRow({ queueIndex, isEditing }: { queueIndex: number; isEditing: boolean }) {
    const dispatch = useAppDispatch();
    const track = useAppSelector((state) => selectQueuedTrack(state, queueIndex));
    const isCurrent = useAppSelector((state) => state.queue.currentIndex === queueIndex);

    return (
        track && (
            <EditableTrackRow
                track={track}
                isHighlighted={isCurrent}
                isEditing={isEditing}
                removeLabel={t('player.queue.remove', { title: track.title })}
                onPress={() => dispatch(cueTrack(queueIndex))}
                onRemove={() => dispatch(removeQueuedTrack(queueIndex))}
                onMove={(indexOffset) => dispatch(moveQueuedTrack(queueIndex, queueIndex + indexOffset))}
            />
        )
    );
}

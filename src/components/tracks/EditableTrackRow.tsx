import CircleMinus from 'lucide-react-native/icons/circle-minus';
import GripHorizontal from 'lucide-react-native/icons/grip-horizontal';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { t } from '@/i18n';
import { IconButton } from '../buttons/IconButton';
import { TrackRow, type TrackRowProps } from './TrackRow';

interface EditableTrackRowProps extends TrackRowProps {
    /** Replaces the rating with a remove button and a drag handle. */
    isEditing: boolean;
    removeLabel: string;
    onRemove: () => void;
    onMove: (indexOffset: -1 | 1) => void;
}

/** A track row of a `ReorderableList`. */
export function EditableTrackRow({
    isEditing,
    removeLabel,
    onRemove,
    onMove,
    ...rowProps
}: EditableTrackRowProps) {
    const startDrag = useReorderableDrag();
    const editControls = (
        <>
            <IconButton icon={CircleMinus} size={20} color="danger" label={removeLabel} onPress={onRemove} />
            <IconButton
                icon={GripHorizontal}
                size={20}
                color="secondaryText"
                label={t('common.reorder.handle', { title: rowProps.track.title })}
                // A screen reader's tap ends before the drag starts, which would leave the list unable to scroll.
                accessible={false}
                importantForAccessibility="no"
                onPressIn={startDrag}
            />
        </>
    );
    return (
        <TrackRow
            {...rowProps}
            trailing={isEditing ? editControls : undefined}
            screenReaderActions={[
                { title: t('common.reorder.moveUp'), onPress: () => onMove(-1) },
                { title: t('common.reorder.moveDown'), onPress: () => onMove(1) },
                { title: t('common.remove'), onPress: onRemove },
            ]}
        />
    );
}

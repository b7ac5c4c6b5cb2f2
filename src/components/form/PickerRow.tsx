import { getSelectedLabel, type ChoiceProps } from './choice';
import { Chevron, ListRowContent, type ListRowContentProps } from './ListRow';
import { PickerTrigger } from './PickerTrigger';

/** A row of a `Section` that opens the system picker. */
export function PickerRow<Value extends string>({
    icon,
    caption,
    ...choice
}: ChoiceProps<Value> & Pick<ListRowContentProps, 'icon' | 'caption'>) {
    return (
        <PickerTrigger {...choice}>
            <ListRowContent
                icon={icon}
                title={choice.label}
                caption={caption}
                value={getSelectedLabel(choice)}
                accessory={<Chevron />}
            />
        </PickerTrigger>
    );
}

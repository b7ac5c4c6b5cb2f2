import { getSelectedLabel, type ChoiceProps } from '@/components/form/choice';
import { DropdownPill } from '@/components/form/DropdownPill';
import { PickerTrigger } from '@/components/form/PickerTrigger';

export function PillPicker<Value extends string>(choice: ChoiceProps<Value>) {
    return (
        <PickerTrigger {...choice}>
            <DropdownPill text={getSelectedLabel(choice)} />
        </PickerTrigger>
    );
}

import type { ChoiceProps } from '../form/choice';
import { RadioRow } from '../form/RadioRow';
import { Section } from '../form/Section';
import { Sheet } from './Sheet';
import { useCloseSheet } from './SheetProvider';

/** A list of options with a check mark. Choosing one closes the sheet. */
export function ChoiceSheet<Value extends string>({ label, value, options, onChange }: ChoiceProps<Value>) {
    const closeSheet = useCloseSheet();

    function chooseValue(chosenValue: Value) {
        closeSheet();
        onChange(chosenValue);
    }

    return (
        <Sheet title={label}>
            <Section>
                {options.map((option) => (
                    <RadioRow
                        key={option.value}
                        title={option.label}
                        isSelected={option.value === value}
                        onPress={() => chooseValue(option.value)}
                    />
                ))}
            </Section>
        </Sheet>
    );
}

export interface ChoiceOption<Value extends string> {
    value: Value;
    label: string;
}

/** The props of every control that chooses one of `options`. */
export interface ChoiceProps<Value extends string> {
    label: string;
    value: Value;
    options: readonly ChoiceOption<Value>[];
    onChange: (value: Value) => void;
}

export function getSelectedLabel<Value extends string>({
    options,
    value,
}: ChoiceProps<Value>): string | undefined {
    return options.find((option) => option.value === value)?.label;
}

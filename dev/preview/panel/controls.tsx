import type { PropsWithChildren } from 'react';

export function PanelSection({ title, children }: PropsWithChildren<{ title: string }>) {
    return (
        <fieldset>
            <legend>{title}</legend>
            {children}
        </fieldset>
    );
}

interface PanelSelectProps<Value extends string> {
    label: string;
    /** The label of each value. */
    options: Record<Value, string>;
    initialValue: NoInfer<Value>;
    onChange: (value: Value) => void;
}

export function PanelSelect<Value extends string>({
    label,
    options,
    initialValue,
    onChange,
}: PanelSelectProps<Value>) {
    return (
        <label>
            {label}
            <select
                aria-label={label}
                defaultValue={initialValue}
                onChange={(event) => onChange(event.target.value as Value)}
            >
                {Object.entries<string>(options).map(([value, text]) => (
                    <option key={value} value={value}>
                        {text}
                    </option>
                ))}
            </select>
        </label>
    );
}

interface PanelCheckboxProps {
    label: string;
    initialValue?: boolean;
    onChange: (isChecked: boolean) => void;
}

export function PanelCheckbox({ label, initialValue, onChange }: PanelCheckboxProps) {
    return (
        <label>
            {label}
            <input
                type="checkbox"
                defaultChecked={initialValue}
                onChange={(event) => onChange(event.target.checked)}
            />
        </label>
    );
}

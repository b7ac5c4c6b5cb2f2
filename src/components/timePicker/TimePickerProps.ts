export interface TimePickerProps {
    /** `HH:mm`. */
    time: string;
    onChange: (time: string) => void;
}

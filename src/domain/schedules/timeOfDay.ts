export interface TimeOfDay {
    hour: number;
    minute: number;
}

/** Parses `HH:mm`. */
export function parseTime(time: string): TimeOfDay {
    return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
}

/** Returns `HH:mm`. */
export function serializeTime({ hour, minute }: TimeOfDay): string {
    return [hour, minute].map((value) => String(value).padStart(2, '0')).join(':');
}

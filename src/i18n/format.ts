/** 12480 becomes "12,480". */
export function formatCount(count: number): string {
    return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** 245000 becomes "4:05", and 3725000 becomes "1:02:05". */
export function formatDuration(durationMs: number): string {
    const totalSeconds = Math.max(0, Math.floor(durationMs / 1000));
    const hours = Math.floor(totalSeconds / 3600);
    const minutes = Math.floor(totalSeconds / 60) % 60;
    const seconds = String(totalSeconds % 60).padStart(2, '0');
    return hours > 0 ? `${hours}:${String(minutes).padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

const BYTE_UNITS = ['KB', 'MB', 'GB'];

/** 31281186 becomes "31.3 MB". */
export function formatByteCount(byteCount: number): string {
    const unitIndex = Math.max(0, Math.min(BYTE_UNITS.length, Math.floor(Math.log10(byteCount) / 3)) - 1);
    return `${Number((byteCount / 1000 ** (unitIndex + 1)).toFixed(1))} ${BYTE_UNITS[unitIndex]}`;
}

/** Joins the parts that are present: "MP3 · 3:12 · On watch". */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
    return parts.filter(Boolean).join(' · ');
}

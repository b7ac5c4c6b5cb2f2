/** Writes to the device's own log. Nothing leaves the device. */
export interface Logger {
    info(message: string): void;
    warn(message: string, cause?: unknown): void;
}

export type ShareErrorReason = 'noLink' | 'notShareFile' | 'corrupt' | 'newerVersion' | 'tooLarge';

/** A share that cannot be encoded or decoded. `reason` selects the message that the user sees. */
export class ShareError extends Error {
    readonly reason: ShareErrorReason;

    constructor(reason: ShareErrorReason, message: string) {
        super(message);
        this.reason = reason;
    }
}

/** Input that is invalid or exceeds a limit. `reason` selects the message that the user sees. */
export class RefusalError<Reason extends string> extends Error {
    readonly reason: Reason;

    constructor(reason: Reason, message = `Input was refused with reason ${reason}`) {
        super(message);
        this.reason = reason;
    }
}

import { RefusalError } from '../validation/RefusalError';

export type ShareErrorReason = 'noLink' | 'notShareFile' | 'corrupt' | 'newerVersion' | 'tooLarge';

/** A share that cannot be encoded or decoded. */
export class ShareError extends RefusalError<ShareErrorReason> {}

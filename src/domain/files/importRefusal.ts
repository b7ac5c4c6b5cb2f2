import { RefusalError } from '../validation/RefusalError';

export const MAX_AUDIO_FILE_SIZE = 2 * 1024 ** 3;
export const MAX_LRC_FILE_SIZE = 1024 ** 2;

/** Why a file was not imported. Each has a message for the user. */
export type ImportRefusal =
    | 'unreadable'
    | 'audioTooLarge'
    | 'midiTooLarge'
    | 'midiTooLong'
    | 'midiEmpty'
    | 'diskFull'
    | 'copyFailed'
    | 'lrcTooLarge'
    | 'lrcEncoding'
    | 'lrcEmpty'
    | 'lrcUnmatched'
    | 'lrcAmbiguous';

export class ImportRefusedError extends RefusalError<ImportRefusal> {}

/** Any other error comes from a file operation. */
export function getImportRefusal(error: unknown): ImportRefusal {
    return error instanceof ImportRefusedError ? error.reason : 'copyFailed';
}

export function assertAudioFileSize(size: number): void {
    if (size > MAX_AUDIO_FILE_SIZE) {
        throw new ImportRefusedError('audioTooLarge');
    }
}

export function assertLrcFileSize(size: number): void {
    if (size > MAX_LRC_FILE_SIZE) {
        throw new ImportRefusedError('lrcTooLarge');
    }
}

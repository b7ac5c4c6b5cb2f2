import { errorCodes, isErrorWithCode } from '@react-native-documents/picker';

/** A double tap opens one picker, and its second call is rejected with `IN_PROGRESS`. */
export function isPickCancelled(error: unknown): boolean {
    return (
        isErrorWithCode(error) &&
        (error.code === errorCodes.OPERATION_CANCELED || error.code === errorCodes.IN_PROGRESS)
    );
}

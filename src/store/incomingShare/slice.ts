import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { DecodedShare } from '@/domain/sharing/share';
import type { ShareErrorReason } from '@/domain/sharing/ShareError';
import type { ExternalFile } from '@/services/fileSystem/FileSystem';

export type ShareSource = { text: string } | { file: ExternalFile };
export type ShareFailure = ShareErrorReason | 'unreadable';
export type ShareReadResult =
    { status: 'ready'; share: DecodedShare } | { status: 'failed'; failure: ShareFailure };

/** The share that Import Share shows. Nothing is stored until the user saves it. */
type IncomingShareState = { status: 'idle' | 'reading' } | ShareReadResult;

const initialState: IncomingShareState = { status: 'idle' };

export const shareReceived = createAction<ShareSource>('incomingShare/shareReceived');
export const shareReadEnded = createAction<ShareReadResult>('incomingShare/shareReadEnded');
export const shareDismissed = createAction('incomingShare/shareDismissed');

/** A plain reducer: Immer would visit and freeze each of up to 100,000 items. */
export function incomingShareReducer(state = initialState, action: UnknownAction): IncomingShareState {
    if (shareReceived.match(action)) {
        return { status: 'reading' };
    }
    if (shareReadEnded.match(action) && state.status === 'reading') {
        return action.payload;
    }
    return shareDismissed.match(action) ? initialState : state;
}

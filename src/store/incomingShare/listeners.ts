import { hasExtension } from '@/domain/files/fileNames';
import { SHARE_FILE_EXTENSION } from '@/domain/sharing/payloadFormat';
import { containsShareLink } from '@/domain/sharing/shareLink';
import { externalFileOpened, linkOpened } from '../lifecycle/actions';
import type { StartListening } from '../types';
import { shareReadEnded, shareReceived } from './slice';
import { readShare } from './thunks';

export function addIncomingShareListeners(startListening: StartListening): void {
    startListening({
        actionCreator: linkOpened,
        effect: ({ payload: url }, { dispatch }) => {
            if (containsShareLink(url)) {
                dispatch(shareReceived({ text: url }));
            }
        },
    });

    startListening({
        actionCreator: externalFileOpened,
        effect: ({ payload: file }, { dispatch }) => {
            if (hasExtension(file.name, SHARE_FILE_EXTENSION)) {
                dispatch(shareReceived({ file }));
            }
        },
    });

    startListening({
        actionCreator: shareReceived,
        effect: async ({ payload: source }, { cancelActiveListeners, dispatch, pause }) => {
            cancelActiveListeners();
            dispatch(shareReadEnded(await pause(dispatch(readShare(source)))));
        },
    });
}

import { t } from '@/i18n';
import { matchStateChange } from '../matchStateChange';
import { noticeShown } from '../notice/slice';
import type { StartListening } from '../types';
import { waitForState } from '../waitForState';
import { appBackgrounded, appForegrounded, appLaunched, externalFileOpened, linkOpened } from './actions';
import {
    connectivityChanged,
    foregroundChanged,
    selectHasStarted,
    selectIsInForeground,
    urlReceived,
} from './slice';

const FILE_URL = /^(file|content):/;

/** Turns the operating system's events into actions. */
export function addLifecycleListeners(startListening: StartListening): void {
    startListening({
        actionCreator: appLaunched,
        effect: (_action, { dispatch, extra: { appLifecycle, network } }) => {
            dispatch(foregroundChanged(appLifecycle.isInForeground()));
            appLifecycle.subscribeToForeground((isInForeground) =>
                dispatch(foregroundChanged(isInForeground)),
            );
            appLifecycle.subscribeToUrls((url) => dispatch(urlReceived(url)));
            network.subscribeToConnectivity((isOnline) => dispatch(connectivityChanged(isOnline)));
        },
    });

    startListening({
        predicate: matchStateChange(selectIsInForeground),
        effect: (_action, { dispatch, getState }) => {
            if (selectHasStarted(getState())) {
                dispatch(selectIsInForeground(getState()) ? appForegrounded() : appBackgrounded());
            }
        },
    });

    startListening({
        actionCreator: urlReceived,
        effect: async ({ payload: url }, listener) => {
            const { dispatch, extra } = listener;
            await waitForState(listener, selectHasStarted);
            if (!FILE_URL.test(url)) {
                dispatch(linkOpened(url));
                return;
            }
            try {
                dispatch(externalFileOpened(await extra.documentPicker.resolveFileUrl(url)));
            } catch (error) {
                extra.logger.warn('Resolving an opened file URL failed', error);
                dispatch(noticeShown(t('app.openFileFailed')));
            }
        },
    });
}

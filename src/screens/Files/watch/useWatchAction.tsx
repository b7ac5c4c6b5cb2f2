import { useOpenSheet } from '@/components/sheets/SheetProvider';
import type { Track } from '@/domain/tracks/track';
import { t } from '@/i18n';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import {
    selectWatchAvailability,
    selectWatchOperation,
    transferRequested,
    type WatchOperation,
} from '@/store/watch/slice';
import { cancelTransfer, removeFromWatch } from '@/store/watch/thunks';
import { selectIsOnWatch } from '@/store/watchFiles/slice';
import { WatchUnavailableSheet } from './WatchUnavailableSheet';

export interface WatchAction {
    /** For the row's caption, such as "On watch". */
    status: string | null;
    title: string;
    /** For the swipe button. */
    shortTitle: string;
    onPress: () => void;
}

type ActionName = 'send' | 'retry' | 'cancel' | 'remove';

const ACTION_NAMES_BY_PHASE: Record<WatchOperation['phase'], ActionName> = {
    preparing: 'cancel',
    sending: 'cancel',
    failed: 'retry',
    removing: 'remove',
};

function getActionName(operation: WatchOperation | undefined, isOnWatch: boolean): ActionName {
    if (operation) {
        return ACTION_NAMES_BY_PHASE[operation.phase];
    }
    return isOnWatch ? 'remove' : 'send';
}

function formatStatus(operation: WatchOperation | undefined, isOnWatch: boolean): string | null {
    if (!operation) {
        return isOnWatch ? t('watch.status.onWatch') : null;
    }
    if (operation.phase !== 'sending') {
        return t(`watch.status.${operation.phase}`);
    }
    // At 0 the watch is out of range or busy with another file. At 100 it has yet to acknowledge.
    const percentage = Math.floor(operation.fraction * 100);
    return percentage > 0 && percentage < 100
        ? t('watch.status.sending', { percentage })
        : t('watch.status.waiting');
}

/** Returns `null` on a platform without a watch app. */
export function useWatchAction(track: Track): WatchAction | null {
    const dispatch = useAppDispatch();
    const openSheet = useOpenSheet();
    const availability = useAppSelector(selectWatchAvailability);
    const operation = useAppSelector((state) => selectWatchOperation(state, track.id));
    const isOnWatch = useAppSelector((state) => selectIsOnWatch(state, track.id));
    if (availability === 'unsupported') {
        return null;
    }

    const actionName = getActionName(operation, isOnWatch);

    function handlePress() {
        if (actionName === 'cancel') {
            dispatch(cancelTransfer(track.id));
        } else if (availability === 'notPaired' || availability === 'appNotInstalled') {
            openSheet(<WatchUnavailableSheet reason={availability} />);
        } else if (actionName === 'remove') {
            dispatch(removeFromWatch(track));
        } else {
            dispatch(transferRequested(track));
        }
    }

    return {
        status: formatStatus(operation, isOnWatch),
        title: t(`watch.${actionName}.title`),
        shortTitle: t(`watch.${actionName}.shortTitle`),
        onPress: handlePress,
    };
}

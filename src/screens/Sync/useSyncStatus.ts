import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { useCurrentTime } from '@/components/hooks/useCurrentTime';
import { t } from '@/i18n';
import { useAppSelector } from '@/store/hooks';
import {
    selectLastSyncedAt,
    selectPendingCount,
    selectSyncStatus,
    type SyncStatus,
} from '@/store/sync/selectors';

const MINUTE_MS = 60_000;

interface SyncStatusDescription {
    status: SyncStatus;
    title: string;
    /** Such as "5 minutes ago", or `null` before the first sync. */
    lastSyncedText: string | null;
}

function formatElapsedTime(timeMs: number, nowMs: number): string {
    return nowMs - timeMs < MINUTE_MS
        ? t('sync.justNow')
        : formatDistanceStrict(timeMs, nowMs, { addSuffix: true });
}

/** Returns the sync status in the user's words, and keeps its elapsed time current. */
export function useSyncStatus(): SyncStatusDescription {
    const status = useAppSelector(selectSyncStatus);
    const pendingCount = useAppSelector((state) => (status === 'waiting' ? selectPendingCount(state) : 0));
    const lastSyncedAt = useAppSelector(selectLastSyncedAt);
    const nowMs = useCurrentTime(MINUTE_MS);

    const lastSyncedText = lastSyncedAt === null ? null : formatElapsedTime(lastSyncedAt, nowMs);
    const title = t(`sync.status.${status}`, { pendingCount, time: lastSyncedText ?? '' });
    return { status, title, lastSyncedText };
}

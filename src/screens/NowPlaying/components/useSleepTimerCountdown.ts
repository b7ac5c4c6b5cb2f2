import { useCurrentTime } from '@/components/hooks/useCurrentTime';
import { formatDuration } from '@/i18n/format';
import { useAppSelector } from '@/store/hooks';
import { selectSleepTimerRemainingSeconds } from '@/store/sleepTimer/selectors';

/** Returns the time that a running sleep timer has left, such as "29:41". */
export function useSleepTimerCountdown(): string {
    const nowMs = useCurrentTime(1000);
    return formatDuration(useAppSelector((state) => selectSleepTimerRemainingSeconds(state, nowMs)) * 1000);
}

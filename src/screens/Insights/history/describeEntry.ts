import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { formatTime } from '@/components/timePicker/formatTime';
import type { HistoryEntry } from '@/domain/history/history';
import { t } from '@/i18n';
import { joinDetails } from '@/i18n/format';

export function formatDay(timestamp: number): string {
    if (isToday(timestamp)) {
        return t('history.today');
    }
    if (isYesterday(timestamp)) {
        return t('history.yesterday');
    }
    return format(timestamp, isThisYear(timestamp) ? 'EEEE, MMMM d' : 'MMMM d, yyyy');
}

export function getEntryTitle(
    { trackCount, firstTitle, firstChange }: HistoryEntry,
    renamedTitles: ReadonlyMap<string, string>,
): string {
    return trackCount === 1
        ? (renamedTitles.get(firstChange.ratingKey) ?? firstTitle)
        : t('common.trackCount', { count: trackCount });
}

/** Returns "Widget · 14:05". */
export function getEntryDetails({ origin, changedAt }: HistoryEntry): string {
    return joinDetails(t(`history.origin.${origin}`), formatTime(format(changedAt, 'HH:mm')));
}

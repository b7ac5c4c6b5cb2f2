import { format } from 'date-fns/format';

/** "January 5th, 2027 at 12:00 PM". */
export function formatBackupTime(timestamp: number): string {
    return format(timestamp, 'PPPp');
}

import type { Love } from '@/domain/ratings/rating';
import type { SyncCursor } from '@/domain/sync/syncCursor';
import { formatCount } from '@/i18n/format';
import type { Terminal } from './createTerminal';
import type { LibraryFailure, TrackChange } from './libraries/DesktopLibrary';
import type { SyncPlan } from './planSync';

const LOVE_LABELS: Record<Love, string> = { none: 'no heart', love: 'loved', dislike: 'disliked' };

const SKIP_REASONS = {
    malformed: 'it is damaged or still arriving',
    oversized: 'it is larger than 16 MB',
    newerVersion: 'it is from a newer version of Starling',
};

function formatChange({ track, previous, values: { stars, love } }: TrackChange): string {
    const details = [
        stars !== undefined && `${previous.stars} → ${stars} stars`,
        love !== undefined && `${LOVE_LABELS[previous.love]} → ${LOVE_LABELS[love]}`,
    ];
    return `  ${track.label}: ${details.filter(Boolean).join(', ')}`;
}

function printChanges(terminal: Terminal, heading: string, changes: readonly TrackChange[]): void {
    terminal.printLine(`${heading}: ${changes.length === 0 ? 'nothing' : formatCount(changes.length)}`);
    changes.forEach((change) => terminal.printLine(formatChange(change)));
}

export function printPlan(terminal: Terminal, plan: SyncPlan, trackCount: number): void {
    terminal.printLine(`Tracks in the library: ${formatCount(trackCount)}`);
    printChanges(terminal, 'To send to Starling', plan.cloudChanges);
    printChanges(terminal, 'To change in the library', plan.libraryChanges);
}

export function printSkippedSyncFiles(terminal: Terminal, cursor: SyncCursor): void {
    for (const { name, status } of cursor) {
        if (status !== 'valid') {
            terminal.printError(`Skipped the sync file ${name}: ${SKIP_REASONS[status]}.`);
        }
    }
}

export function printFailures(terminal: Terminal, prefix: string, failures: readonly LibraryFailure[]): void {
    failures.forEach(({ label, message }) => terminal.printError(`${prefix} ${label}: ${message}`));
}

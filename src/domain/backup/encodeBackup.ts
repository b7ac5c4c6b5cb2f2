import { Gzip } from 'fflate';
import { splitIntoChunks } from '../collections/arrays';
import { concatenateBytes } from '../files/concatenateBytes';
import type { FileChunk } from '../files/fileChunks';
import { encodeText } from '../text/encodeText';
import { assertBackupRatingCount, assertBackupSize, type Backup } from './backup';
import { BACKUP_FORMAT, BACKUP_VERSION, toRatingRow, type BackupLine } from './backupFormat';

const ITEMS_PER_LINE = 250;

/** An empty list has one chunk, so that an empty playlist still gets a line. */
function splitItems<Item>(items: Item[]): Item[][] {
    return items.length === 0 ? [[]] : splitIntoChunks(items, ITEMS_PER_LINE);
}

function createLines<Type extends BackupLine['type'], Value>(type: Type, values: Value[]) {
    return values.map((value) => ({ type, value }));
}

function listLines(backup: Backup) {
    const playlistParts = backup.playlists.flatMap((playlist) =>
        splitItems(playlist.trackIds).map((trackIds) => ({ ...playlist, trackIds })),
    );
    const sharedListParts = backup.sharedLists.flatMap((list) =>
        splitItems(list.items).map((items) => ({ ...list, items })),
    );
    return [
        ...createLines('ratings', splitItems(backup.ratings)),
        ...createLines('playlist', playlistParts),
        ...createLines('smartPlaylist', backup.smartPlaylists),
        ...createLines('sharedList', sharedListParts),
        ...createLines('schedule', backup.schedules),
        ...createLines('lyrics', backup.lyrics),
        ...createLines('playStats', splitItems(backup.playStats)),
        ...createLines('trackReferences', splitItems(backup.trackReferences)),
    ];
}

/** Encodes gzipped JSON Lines, a line at a time. Android backs up no app that has over 25 MB of data. */
export function* encodeBackup(backup: Backup): Generator<FileChunk> {
    assertBackupRatingCount(backup.ratings.length);
    const output: Uint8Array[] = [];
    const gzip = new Gzip({ level: 1, mtime: 0 }, (bytes) => output.push(bytes));
    let contentSize = 0;

    function compressLine(line: object, isLast: boolean): Uint8Array {
        const bytes = encodeText(`${JSON.stringify(line)}\n`);
        contentSize += bytes.length;
        assertBackupSize(contentSize);
        gzip.push(bytes, isLast);
        if (output.length === 0) {
            // fflate would otherwise buffer the first 96 KB, and compress them in one long task.
            gzip.flush();
        }
        return concatenateBytes(output.splice(0));
    }

    const { createdAt, preferences } = backup;
    const header = { format: BACKUP_FORMAT, version: BACKUP_VERSION, createdAt, preferences };
    yield { bytes: compressLine(header, false), fraction: 0 };

    const lines = listLines(backup);
    for (const [index, line] of lines.entries()) {
        const value = line.type === 'ratings' ? line.value.map(toRatingRow) : line.value;
        const fraction = (index + 1) / lines.length;
        yield { bytes: compressLine({ type: line.type, value }, fraction === 1), fraction };
    }
}

import { gunzipSync } from 'node:zlib';
import { createReadableFile } from '@dev/fakes/createReadableFile';
import { editSampleBackup, encodeBackupFile, SAMPLE_BACKUP } from '@dev/testing/backups';
import { encodeText } from '../text/encodeText';
import { hashText } from '../text/hashText';
import { BackupError, MAX_BACKUP_RATING_COUNT, MAX_BACKUP_SIZE } from './backup';
import { readBackup } from './readBackup';

const readBytes = (bytes: Uint8Array) => readBackup(createReadableFile('backup', bytes));

test('the stored sample of version 1 opens', async () => {
    expect(await readBytes(SAMPLE_BACKUP.bytes)).toMatchObject({
        createdAt: Date.parse('2027-01-05T12:00:00Z'),
        preferences: { appearance: 'dark' },
        ratings: [
            { title: 'Canopy', stars: 5, love: 'love', starsVersion: { updatedAt: 1_700_000_000_000 } },
            { title: 'Lichen', stars: 2, love: 'none' },
        ],
        playlists: [{ name: 'Sunrise', trackIds: ['library:00000000000000F2', 'library:00000000000000F1'] }],
        smartPlaylists: [{ name: 'Top 25', limit: 25 }],
        sharedLists: [{ label: 'Ülla', items: [{ title: '青い傘', stars: 4 }] }],
        schedules: [{ time: '07:00', targetName: 'Canopy' }],
        lyrics: [{ text: '[00:01.00]Under the leaves' }],
        playStats: [['library:00000000000000F1', { playCount: 12 }]],
        trackReferences: [{ title: 'Canopy' }, { title: 'Lichen' }],
    });
});

test('encoding the sample gives standard gzip with the same content', async () => {
    const bytes = encodeBackupFile(await readBytes(SAMPLE_BACKUP.bytes));
    expect(gunzipSync(bytes).toString()).toBe(gunzipSync(SAMPLE_BACKUP.bytes).toString());
});

test('lists that span many lines and chunks read back whole', async () => {
    const sample = await readBytes(SAMPLE_BACKUP.bytes);
    const ids = Array.from({ length: 1500 }, (_, index) => `傘${hashText(String(index))}`);
    const backup = {
        ...sample,
        ratings: sample.ratings.flatMap((rating) => ids.map((trackId) => ({ ...rating, trackId }))),
        playlists: sample.playlists.map((playlist) => ({ ...playlist, trackIds: ids })),
        sharedLists: sample.sharedLists.map((list) => ({
            ...list,
            items: list.items.flatMap((item) => ids.map((title) => ({ ...item, title }))),
        })),
    };
    expect(await readBytes(encodeBackupFile(backup))).toEqual(backup);
});

test('a backup that is truncated at any byte is rejected', async () => {
    for (let length = 0; length < SAMPLE_BACKUP.bytes.length; length++) {
        await expect(readBytes(SAMPLE_BACKUP.bytes.subarray(0, length))).rejects.toBeInstanceOf(BackupError);
    }
});

test('a flipped bit never reads as other content', async () => {
    const expected = await readBytes(SAMPLE_BACKUP.bytes);
    for (let flippedIndex = 0; flippedIndex < SAMPLE_BACKUP.bytes.length; flippedIndex++) {
        const bytes = SAMPLE_BACKUP.bytes.map((byte, index) => (index === flippedIndex ? byte ^ 1 : byte));
        const result = await readBytes(bytes).catch((error: unknown) => error);
        expect(result).toEqual(result instanceof Error ? expect.any(BackupError) : expected);
    }
});

test.each([
    ['a newer version', editSampleBackup('"version":1', '"version":2'), 'newerVersion'],
    ['another format', editSampleBackup('starling-backup', 'other'), 'notBackup'],
    ['plain text', encodeText('title,artist,stars'), 'notBackup'],
    ['an invalid rating', editSampleBackup('null,5,', 'null,6,'), 'corrupt'],
    ['an inherited property as an id', editSampleBackup('"sunrise"', '"__proto__"'), 'corrupt'],
])('a file with %s is rejected', async (_description, bytes, reason) => {
    await expect(readBytes(bytes)).rejects.toMatchObject({ reason });
});

test('a file over the size limit is rejected unread', async () => {
    const file = { name: 'backup', size: MAX_BACKUP_SIZE + 1, readRange: jest.fn() };
    await expect(readBackup(file)).rejects.toMatchObject({ reason: 'tooLarge' });
    expect(file.readRange).not.toHaveBeenCalled();
});

test('a file with one rating over the limit is rejected', async () => {
    const row = ['key', '', null, null, null, null, 1, 1, '', 'none', 0, '', 1, ''];
    const createLine = (rowCount: number) =>
        `${JSON.stringify({ type: 'ratings', value: Array(rowCount).fill(row) })}\n`;
    // The sample has two ratings of its own.
    const lines = createLine(1000).repeat(MAX_BACKUP_RATING_COUNT / 1000 - 1) + createLine(999);

    await expect(readBytes(editSampleBackup('\n', `\n${lines}`))).rejects.toMatchObject({
        reason: 'tooLarge',
    });
});

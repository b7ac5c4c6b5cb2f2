import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { ListRow } from '@/components/form/ListRow';
import { Section } from '@/components/form/Section';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { useOpenSheet } from '@/components/sheets/SheetProvider';
import type { Backup } from '@/domain/backup/backup';
import { hasRatingValue } from '@/domain/ratingsFile/ratingsFile';
import { t } from '@/i18n';
import { exportBackup, pickBackup } from '@/store/backup/fileThunks';
import { restoreBackup } from '@/store/backup/restoreBackup';
import { useAppDispatch } from '@/store/hooks';
import { noticeShown } from '@/store/notice/slice';
import { formatBackupTime } from '../formatBackupTime';
import { useFileTask } from '../useFileTask';
import { FileTaskStatus } from './FileTaskStatus';

function describeBackup({ createdAt, ratings, playlists, smartPlaylists }: Backup): string {
    return t('importExport.restore.confirmMessage', {
        date: formatBackupTime(createdAt),
        ratings: t('importExport.restore.ratingCount', { count: ratings.filter(hasRatingValue).length }),
        playlists: t('importExport.restore.playlistCount', {
            count: playlists.length + smartPlaylists.length,
        }),
    });
}

export function BackupSection() {
    const dispatch = useAppDispatch();
    const openSheet = useOpenSheet();
    const task = useFileTask();
    const isBusy = task.state.status === 'running';

    function startRestore(backup: Backup) {
        task.runTask('restore', async ({ onProgress }) => {
            await dispatch(restoreBackup(backup, onProgress));
            dispatch(noticeShown(t('importExport.restore.done')));
        });
    }

    async function handleRestorePress() {
        const backup = await task.runTask('readBackup', (options) => dispatch(pickBackup(options)));
        if (backup) {
            openSheet(
                <ConfirmSheet
                    variant="primary"
                    title={t('importExport.restore.confirmTitle')}
                    message={describeBackup(backup)}
                    confirmTitle={t('importExport.restore.confirm')}
                    onConfirm={() => startRestore(backup)}
                />,
            );
        }
    }

    return (
        <>
            <FileTaskStatus task={task} />
            <Section title={t('importExport.sections.backup')} footer={t('importExport.backup.hint')}>
                <ListRow
                    icon={Archive}
                    title={t('importExport.backup.title')}
                    caption={t('importExport.backup.caption')}
                    disabled={isBusy}
                    onPress={() => task.runTask('backup', (options) => dispatch(exportBackup(options)))}
                />
                <ListRow
                    icon={ArchiveRestore}
                    title={t('importExport.restore.title')}
                    caption={t('importExport.restore.caption')}
                    disabled={isBusy}
                    onPress={handleRestorePress}
                />
            </Section>
        </>
    );
}

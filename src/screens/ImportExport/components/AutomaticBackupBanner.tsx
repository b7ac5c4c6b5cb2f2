import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { Banner } from '@/components/status/Banner';
import { t } from '@/i18n';
import { selectHasRecoveryFailed } from '@/store/backup/selectors';
import { recoverFromBackup } from '@/store/backup/thunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { formatBackupTime } from '../formatBackupTime';
import { useFileTask } from '../useFileTask';
import { FileTaskStatus } from './FileTaskStatus';

function FailedRecoveryBanner() {
    const dispatch = useAppDispatch();
    const task = useFileTask();
    if (task.state.status !== 'idle') {
        return <FileTaskStatus task={task} />;
    }
    return (
        <Banner
            title={t('importExport.automatic.paused')}
            message={t('importExport.automatic.pausedMessage')}
            action={{
                title: t('common.tryAgain'),
                onPress: () => task.runTask('restore', () => dispatch(recoverFromBackup())),
            }}
        />
    );
}

export function AutomaticBackupBanner() {
    const hasRecoveryFailed = useAppSelector(selectHasRecoveryFailed);
    const lastBackupAt = useAppSelector((state) => state.recovery.lastBackupAt);
    if (hasRecoveryFailed) {
        return <FailedRecoveryBanner />;
    }
    return (
        <Banner
            icon={ShieldCheck}
            iconColor="secondaryText"
            title={t('importExport.automatic.title')}
            message={
                lastBackupAt === null
                    ? t('importExport.automatic.never')
                    : t('importExport.automatic.lastSaved', { date: formatBackupTime(lastBackupAt) })
            }
        />
    );
}

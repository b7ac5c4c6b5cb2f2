import { ProgressCard } from '@/components/status/ProgressCard';
import { t } from '@/i18n';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { settingsChanged } from '@/store/settings/slice';
import { selectSyncProgress } from '@/store/syncActivity/slice';

export function SyncProgressCard() {
    const dispatch = useAppDispatch();
    const progress = useAppSelector(selectSyncProgress);
    return (
        progress && (
            <ProgressCard
                title={t(`sync.progress.${progress.phase}`)}
                fraction={progress.fraction}
                onCancel={() => dispatch(settingsChanged({ syncEnabled: false }))}
            />
        )
    );
}

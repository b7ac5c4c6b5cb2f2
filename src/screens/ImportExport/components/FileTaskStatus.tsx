import { Banner } from '@/components/status/Banner';
import { ProgressCard } from '@/components/status/ProgressCard';
import { MAX_BACKUP_RATING_COUNT, MAX_BACKUP_SIZE } from '@/domain/backup/backup';
import { t } from '@/i18n';
import { formatByteCount } from '@/i18n/format';
import type { FileTask } from '../useFileTask';

export function FileTaskStatus({ task: { state, cancelTask } }: { task: FileTask }) {
    switch (state.status) {
        case 'idle':
            return null;
        case 'running':
            return (
                <ProgressCard
                    title={t(`importExport.${state.name}.progress`)}
                    fraction={state.fraction}
                    // A merge cannot be reverted, so a restore always runs to its end.
                    onCancel={state.name === 'restore' ? undefined : cancelTask}
                />
            );
        case 'failed':
            return (
                <Banner
                    title={t(`importExport.${state.name}.failed`)}
                    message={t(`importExport.failure.${state.reason}`, {
                        maxSize: formatByteCount(MAX_BACKUP_SIZE),
                        maxRatingCount: MAX_BACKUP_RATING_COUNT,
                    })}
                    action={{ title: t('common.dismiss'), onPress: cancelTask }}
                />
            );
    }
}

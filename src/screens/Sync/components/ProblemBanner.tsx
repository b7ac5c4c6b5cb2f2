import { Banner } from '@/components/status/Banner';
import type { SyncProblem } from '@/domain/sync/SyncError';
import { t } from '@/i18n';
import { useAppSelector } from '@/store/hooks';
import { selectSyncProblem } from '@/store/sync/selectors';
import { selectHasNewerVersionFile } from '@/store/sync/slice';

/** The problems that connecting again solves. */
const RECONNECT_TITLES: Partial<Record<SyncProblem, string>> = {
    unauthorized: t('sync.enterPassword'),
    accessLost: t('sync.chooseAgain'),
};

export function ProblemBanner({ onReconnect }: { onReconnect: () => void }) {
    const problem = useAppSelector(selectSyncProblem);
    const hasNewerVersionFile = useAppSelector(selectHasNewerVersionFile);
    if (problem) {
        const reconnectTitle = RECONNECT_TITLES[problem];
        return (
            <Banner
                title={t(`sync.problem.${problem}.title`)}
                message={t(`sync.problem.${problem}.message`)}
                action={reconnectTitle ? { title: reconnectTitle, onPress: onReconnect } : undefined}
            />
        );
    }
    return (
        hasNewerVersionFile && (
            <Banner title={t('sync.newerVersion.title')} message={t('sync.newerVersion.message')} />
        )
    );
}

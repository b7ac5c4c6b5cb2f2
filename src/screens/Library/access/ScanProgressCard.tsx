import { ProgressCard } from '@/components/status/ProgressCard';
import { t } from '@/i18n';
import { useAppSelector } from '@/store/hooks';

export function ScanProgressCard() {
    const progress = useAppSelector((state) => state.library.progress);
    if (!progress) {
        return <ProgressCard title={t('library.scanning.starting')} fraction={0} />;
    }
    const { readCount, totalCount } = progress;
    return (
        <ProgressCard
            title={t('library.scanning.progress', { readCount, totalCount })}
            fraction={readCount / totalCount}
        />
    );
}

import Library from 'lucide-react-native/icons/library';
import type { PropsWithChildren } from 'react';
import { Button } from '@/components/buttons/Button';
import { EmptyState } from '@/components/status/EmptyState';
import { t } from '@/i18n';
import { ScanProgressCard } from './ScanProgressCard';
import { useAccessPrompt } from './useAccessPrompt';

/** Fills a screen that has nothing to list while the library is not ready. `children` are further buttons. */
export function LibraryAccessState({ children }: PropsWithChildren) {
    const prompt = useAccessPrompt();
    if (!prompt) {
        return (
            <EmptyState icon={Library} title={t('library.scanning.title')}>
                <ScanProgressCard />
            </EmptyState>
        );
    }
    return (
        <EmptyState icon={prompt.icon} title={prompt.title} message={prompt.message}>
            <Button variant="primary" {...prompt.action} />
            {children}
        </EmptyState>
    );
}

import DatabaseZap from 'lucide-react-native/icons/database-zap';
import type { PropsWithChildren } from 'react';
import { Button } from '@/components/buttons/Button';
import { Screen } from '@/components/screen/Screen';
import { EmptyState } from '@/components/status/EmptyState';
import { LoadingState } from '@/components/status/LoadingState';
import { t } from '@/i18n';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { openStorage } from '@/store/storage/thunks';

/** Shows `children` once the stored state has loaded, so that nothing can be rated on top of an empty state. */
export function StorageGate({ children }: PropsWithChildren) {
    const dispatch = useAppDispatch();
    const status = useAppSelector((state) => state.storage.status);

    if (status === 'open') {
        return children;
    }
    return (
        <Screen>
            {status === 'closed' || status === 'opening' ? (
                <LoadingState message={t('app.storage.loading')} />
            ) : (
                <EmptyState
                    icon={DatabaseZap}
                    title={t(`app.storage.${status}.title`)}
                    message={t(`app.storage.${status}.message`)}
                >
                    <Button
                        variant="primary"
                        title={t('common.tryAgain')}
                        onPress={() => dispatch(openStorage())}
                    />
                </EmptyState>
            )}
        </Screen>
    );
}

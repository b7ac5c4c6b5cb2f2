import { useEffect } from 'react';
import { NavigationBar } from '@/components/screen/NavigationBar';
import { Screen } from '@/components/screen/Screen';
import { LoadingState } from '@/components/status/LoadingState';
import { t } from '@/i18n';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { shareDismissed } from '@/store/incomingShare/slice';
import type { RootScreenProps } from '../routes';
import { ReceivedShare } from './components/ReceivedShare';
import { SourcePrompt } from './components/SourcePrompt';

export function ImportShareScreen({ navigation }: RootScreenProps<'ImportShare'>) {
    const dispatch = useAppDispatch();
    const incomingShare = useAppSelector((state) => state.incomingShare);

    useEffect(
        () => navigation.addListener('beforeRemove', () => dispatch(shareDismissed())),
        [dispatch, navigation],
    );

    return (
        <Screen>
            <NavigationBar title={t('sharing.import.title')} />
            {incomingShare.status === 'idle' && <SourcePrompt />}
            {incomingShare.status === 'reading' && <LoadingState message={t('sharing.import.reading')} />}
            {incomingShare.status === 'failed' && <SourcePrompt failure={incomingShare.failure} />}
            {incomingShare.status === 'ready' && (
                <ReceivedShare key={incomingShare.share.id} share={incomingShare.share} />
            )}
        </Screen>
    );
}

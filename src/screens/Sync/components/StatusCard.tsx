import type { LucideIcon } from 'lucide-react-native';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import styled from 'styled-components/native';
import { Button } from '@/components/buttons/Button';
import { Icon } from '@/components/Icon';
import { Card, Column } from '@/components/Layout';
import { Caption, Heading } from '@/components/Typography';
import { t } from '@/i18n';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectIsOnline } from '@/store/lifecycle/slice';
import { selectIsSyncEnabled, settingsChanged } from '@/store/settings/slice';
import type { SyncStatus } from '@/store/sync/selectors';
import { selectSyncLocation } from '@/store/sync/slice';
import { selectIsSyncing, syncRequested } from '@/store/syncActivity/slice';
import { useSyncStatus } from '../useSyncStatus';

const STATUS_ICONS: Record<SyncStatus, LucideIcon> = {
    off: CloudOff,
    noLocation: Cloud,
    syncing: RefreshCw,
    waiting: CloudUpload,
    offline: CloudOff,
    failed: CloudAlert,
    synced: CloudCheck,
};

const Container = styled(Card)`
    gap: 14px;
    padding: 20px 16px 16px;
`;

const IconCircle = styled.View`
    align-self: center;
    padding: 14px;
    border-radius: 28px;
    background-color: ${({ theme }) => theme.colors.accentFill};
`;

function SyncButton() {
    const dispatch = useAppDispatch();
    const isSyncEnabled = useAppSelector(selectIsSyncEnabled);
    const isSyncing = useAppSelector(selectIsSyncing);
    const isOnline = useAppSelector(selectIsOnline);
    if (!isSyncEnabled) {
        const enableSync = () => dispatch(settingsChanged({ syncEnabled: true }));
        return <Button variant="primary" title={t('sync.turnOn')} onPress={enableSync} />;
    }
    return (
        <Button
            variant="primary"
            icon={RefreshCw}
            title={t('sync.syncNow')}
            isBusy={isSyncing}
            disabled={!isOnline}
            onPress={() => dispatch(syncRequested())}
        />
    );
}

export function StatusCard() {
    const { status, title, lastSyncedText } = useSyncStatus();
    const location = useAppSelector(selectSyncLocation);
    const isOnline = useAppSelector(selectIsOnline);
    const detailKey = status === 'waiting' && !isOnline ? 'offline' : status;
    return (
        <Container>
            <IconCircle>
                <Icon icon={STATUS_ICONS[status]} size={28} color="accent" />
            </IconCircle>
            <Column $gap={4}>
                <Heading $isCentered accessibilityLiveRegion="polite">
                    {title}
                </Heading>
                <Caption $isCentered>{t(`sync.statusDetail.${detailKey}`)}</Caption>
                {status !== 'synced' && lastSyncedText !== null && (
                    <Caption $isCentered>{t('sync.lastSynced', { time: lastSyncedText })}</Caption>
                )}
            </Column>
            {location && <SyncButton />}
        </Container>
    );
}

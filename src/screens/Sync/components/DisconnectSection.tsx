import Unplug from 'lucide-react-native/icons/unplug';
import { ListRow } from '@/components/form/ListRow';
import { Section } from '@/components/form/Section';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { useOpenSheet } from '@/components/sheets/SheetProvider';
import { t } from '@/i18n';
import { useAppDispatch } from '@/store/hooks';
import { changeSyncLocation } from '@/store/sync/thunks';

export function DisconnectSection() {
    const dispatch = useAppDispatch();
    const openSheet = useOpenSheet();

    function confirmDisconnection() {
        openSheet(
            <ConfirmSheet
                title={t('sync.disconnect.title')}
                message={t('sync.disconnect.message')}
                confirmTitle={t('sync.disconnect.action')}
                onConfirm={() => dispatch(changeSyncLocation(null))}
            />,
        );
    }

    return (
        <Section>
            <ListRow
                icon={Unplug}
                color="danger"
                title={t('sync.disconnect.action')}
                accessory={null}
                onPress={confirmDisconnection}
            />
        </Section>
    );
}

import { Button } from '@/components/buttons/Button';
import { Sheet } from '@/components/sheets/Sheet';
import { useCloseSheet } from '@/components/sheets/SheetProvider';
import { t } from '@/i18n';

export function WatchUnavailableSheet({ reason }: { reason: 'notPaired' | 'appNotInstalled' }) {
    const closeSheet = useCloseSheet();
    return (
        <Sheet title={t(`watch.${reason}.title`)} message={t(`watch.${reason}.message`)}>
            <Button variant="primary" title={t('common.done')} onPress={closeSheet} />
        </Sheet>
    );
}

import { t } from '@/i18n';
import { Button, type ButtonProps } from '../buttons/Button';
import { Row } from '../Layout';
import { useCloseSheet } from './SheetProvider';

/** The cancel button of a sheet, beside the button that `confirmProps` describe. */
export function SheetButtons({
    cancelTitle = t('common.cancel'),
    ...confirmProps
}: ButtonProps & { cancelTitle?: string }) {
    const closeSheet = useCloseSheet();
    return (
        <Row $gap={8}>
            <Button fillsRow title={cancelTitle} onPress={closeSheet} />
            <Button fillsRow variant="primary" {...confirmProps} />
        </Row>
    );
}

import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { IconButton } from '@/components/buttons/IconButton';
import { ActionSheet, type SheetAction } from '@/components/sheets/ActionSheet';
import { useOpenSheet } from '@/components/sheets/SheetProvider';
import { t } from '@/i18n';

interface MenuButtonProps {
    title: string;
    actions: (SheetAction | false)[];
    disabled?: boolean;
}

export function MenuButton({ title, actions, disabled }: MenuButtonProps) {
    const openSheet = useOpenSheet();
    return (
        <IconButton
            icon={Ellipsis}
            label={t('common.more')}
            disabled={disabled}
            onPress={() => openSheet(<ActionSheet title={title} actions={actions} />)}
        />
    );
}

import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { t } from '@/i18n';
import { IconButton } from '../buttons/IconButton';
import { ActionSheet, type SheetAction } from './ActionSheet';
import { useOpenSheet } from './SheetProvider';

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

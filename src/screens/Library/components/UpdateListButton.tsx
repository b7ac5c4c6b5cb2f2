import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { IconButton } from '@/components/buttons/IconButton';
import { t } from '@/i18n';

/** Offered in the title bar once ratings have changed under a list that kept its rows in position. */
export function UpdateListButton({ onPress }: { onPress: () => void }) {
    return (
        <IconButton
            icon={RefreshCw}
            size={20}
            color="accent"
            strokeWidth={2.2}
            label={t('browse.updateList')}
            onPress={onPress}
        />
    );
}

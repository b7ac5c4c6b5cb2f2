import Piano from 'lucide-react-native/icons/piano';
import { ListRow } from '@/components/form/ListRow';
import { t } from '@/i18n';
import { useRootNavigation } from '@/screens/routes';
import { useAppSelector } from '@/store/hooks';
import { selectCurrentBank } from '@/store/soundBanks/slice';

export function SoundBankRow() {
    const navigation = useRootNavigation();
    const bank = useAppSelector(selectCurrentBank);
    return (
        <ListRow
            icon={Piano}
            title={t('midi.settingsRow')}
            value={bank.name}
            onPress={() => navigation.navigate('MidiSettings')}
        />
    );
}

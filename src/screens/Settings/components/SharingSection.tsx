import Inbox from 'lucide-react-native/icons/inbox';
import Share from 'lucide-react-native/icons/share';
import { ListRow } from '@/components/form/ListRow';
import { Section } from '@/components/form/Section';
import { t } from '@/i18n';
import { useRootNavigation } from '../../routes';

export function SharingSection() {
    const navigation = useRootNavigation();
    return (
        <Section title={t('sharing.section')}>
            <ListRow
                icon={Share}
                title={t('sharing.send.title')}
                onPress={() => navigation.navigate('ShareRatings', {})}
            />
            <ListRow
                icon={Inbox}
                title={t('sharing.import.title')}
                onPress={() => navigation.navigate('ImportShare')}
            />
        </Section>
    );
}

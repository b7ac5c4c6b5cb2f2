import Cloud from 'lucide-react-native/icons/cloud';
import Globe from 'lucide-react-native/icons/globe';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { APP_VERSION } from '@/appVersion';
import { ListRow, ListRowContent } from '@/components/form/ListRow';
import { Section } from '@/components/form/Section';
import { Column } from '@/components/Layout';
import { StarArc } from '@/components/rating/StarArc';
import { NavigationBar } from '@/components/screen/NavigationBar';
import { Screen } from '@/components/screen/Screen';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { Caption, Title } from '@/components/Typography';
import { t } from '@/i18n';
import type { RootScreenProps } from '../routes';

const PRIVACY_TOPICS = [
    { name: 'noCollection', icon: ShieldCheck },
    { name: 'sync', icon: Cloud },
    { name: 'lyrics', icon: Globe },
    { name: 'sharing', icon: Share },
] as const;

export function AboutScreen({ navigation }: RootScreenProps<'About'>) {
    return (
        <Screen>
            <NavigationBar title={t('settings.about.title')} />
            <ScrollContent>
                <Column $gap={4}>
                    <StarArc />
                    <Title $isCentered>{t('app.name')}</Title>
                    <Caption $isCentered>{t('settings.about.version', { version: APP_VERSION })}</Caption>
                </Column>
                <Section title={t('settings.about.privacy')}>
                    {PRIVACY_TOPICS.map(({ name, icon }) => (
                        <ListRowContent
                            key={name}
                            icon={icon}
                            title={t(`settings.about.${name}.title`)}
                            caption={t(`settings.about.${name}.message`)}
                        />
                    ))}
                </Section>
                <Section>
                    <ListRow
                        icon={ScrollText}
                        title={t('settings.about.licenses')}
                        onPress={() => navigation.navigate('Licenses')}
                    />
                </Section>
            </ScrollContent>
        </Screen>
    );
}

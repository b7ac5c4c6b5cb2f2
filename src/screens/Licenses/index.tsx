import licenses from '@/assets/licenses.json';
import { ListRow, ListRowContent } from '@/components/form/ListRow';
import { Section } from '@/components/form/Section';
import { NavigationBar } from '@/components/screen/NavigationBar';
import { Screen } from '@/components/screen/Screen';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { useOpenSheet } from '@/components/sheets/SheetProvider';
import { TextSheet } from '@/components/sheets/TextSheet';
import { t } from '@/i18n';
import type { License } from './license';

function LicenseRow({ packageName, licenseName, text }: License) {
    const openSheet = useOpenSheet();
    const caption = licenseName ?? t('settings.about.ownLicense');

    const showText = () => openSheet(<TextSheet title={packageName} caption={caption} text={text} />);

    return text === '' ? (
        <ListRowContent title={packageName} caption={caption} />
    ) : (
        <ListRow title={packageName} caption={caption} onPress={showText} />
    );
}

export function LicensesScreen() {
    return (
        <Screen>
            <NavigationBar title={t('settings.about.licenses')} />
            <ScrollContent>
                <Section>
                    {licenses.map((license) => (
                        <LicenseRow key={license.packageName} {...license} />
                    ))}
                </Section>
            </ScrollContent>
        </Screen>
    );
}

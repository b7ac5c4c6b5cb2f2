import Plus from 'lucide-react-native/icons/plus';
import { ActivityIndicator } from 'react-native';
import { useTheme } from 'styled-components/native';
import { ListRow, ListRowContent } from '@/components/form/ListRow';
import { Section } from '@/components/form/Section';
import { Banner } from '@/components/status/Banner';
import { t } from '@/i18n';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import {
    bankImportFailureDismissed,
    selectBankImportFailure,
    selectImportingBankName,
} from '@/store/soundBankActivity/slice';
import { importSoundBank } from '@/store/soundBanks/importSoundBank';

export function BankImportSection() {
    const dispatch = useAppDispatch();
    const { colors } = useTheme();
    const importingName = useAppSelector(selectImportingBankName);
    const failure = useAppSelector(selectBankImportFailure);
    return (
        <>
            {failure && (
                <Banner
                    title={t('midi.importFailed', { name: failure.fileName })}
                    message={t(`midi.importFailures.${failure.reason}`)}
                    action={{
                        title: t('common.dismiss'),
                        onPress: () => dispatch(bankImportFailureDismissed()),
                    }}
                />
            )}
            <Section footer={t('midi.importHint')}>
                {importingName === null ? (
                    <ListRow
                        icon={Plus}
                        color="accent"
                        title={t('midi.import')}
                        accessory={null}
                        onPress={() => dispatch(importSoundBank())}
                    />
                ) : (
                    <ListRowContent
                        title={t('midi.importing')}
                        caption={importingName}
                        accessory={<ActivityIndicator color={colors.secondaryText} />}
                    />
                )}
            </Section>
        </>
    );
}

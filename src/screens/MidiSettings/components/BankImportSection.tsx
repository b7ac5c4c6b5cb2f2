import Plus from 'lucide-react-native/icons/plus';
import { ActivityIndicator } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { TextButton } from '@/components/buttons/TextButton';
import { ListRow, ListRowContent } from '@/components/form/ListRow';
import { Section } from '@/components/form/Section';
import { Banner } from '@/components/status/Banner';
import { t } from '@/i18n';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import {
    bankImportCancelled,
    bankImportFailuresDismissed,
    selectBankImportFailures,
    selectImportingBankFile,
} from '@/store/soundBankActivity/slice';
import { importSoundBank } from '@/store/soundBanks/importSoundBank';

const CancelButton = styled(TextButton)`
    margin-right: -12px;
`;

export function BankImportSection() {
    const dispatch = useAppDispatch();
    const { colors } = useTheme();
    const importingFile = useAppSelector(selectImportingBankFile);
    const failures = useAppSelector(selectBankImportFailures);
    const dismissAction = {
        title: t('common.dismiss'),
        onPress: () => dispatch(bankImportFailuresDismissed()),
    };
    return (
        <>
            {failures.map((failure, index) => (
                <Banner
                    key={index}
                    title={t('midi.importFailed', { name: failure.fileName })}
                    message={t(`midi.importFailures.${failure.reason}`)}
                    action={index === failures.length - 1 ? dismissAction : undefined}
                />
            ))}
            <Section footer={t('midi.importHint')}>
                {importingFile === null ? (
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
                        caption={importingFile.name}
                        accessory={
                            <>
                                <ActivityIndicator color={colors.secondaryText} />
                                <CancelButton
                                    title={t('common.cancel')}
                                    onPress={() => dispatch(bankImportCancelled())}
                                />
                            </>
                        }
                    />
                )}
            </Section>
        </>
    );
}

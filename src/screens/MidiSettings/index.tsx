import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { Section } from '@/components/form/Section';
import { NavigationBar } from '@/components/screen/NavigationBar';
import { Screen } from '@/components/screen/Screen';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { BUILT_IN_BANK } from '@/domain/midi/soundBank';
import { t } from '@/i18n';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { stopBankPreview } from '@/store/soundBankActivity/thunks';
import { selectImportedBanks } from '@/store/soundBanks/slice';
import { BankImportSection } from './components/BankImportSection';
import { BankRow } from './components/BankRow';
import { CurrentBankCard } from './components/CurrentBankCard';

export function MidiSettingsScreen() {
    const dispatch = useAppDispatch();
    const importedBanks = useAppSelector(selectImportedBanks);
    const stopPreviewOnBlur = useCallback(() => () => dispatch(stopBankPreview()), [dispatch]);
    useFocusEffect(stopPreviewOnBlur);

    return (
        <Screen>
            <NavigationBar title={t('midi.title')} />
            <ScrollContent>
                <CurrentBankCard />
                <Section title={t('midi.banks')} footer={t('midi.builtInCredit')}>
                    {[BUILT_IN_BANK, ...importedBanks].map((bank) => (
                        <BankRow key={bank.id} bank={bank} />
                    ))}
                </Section>
                <BankImportSection />
            </ScrollContent>
        </Screen>
    );
}

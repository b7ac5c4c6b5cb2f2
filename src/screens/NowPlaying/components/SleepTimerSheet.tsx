import { Button } from '@/components/buttons/Button';
import { RadioRow } from '@/components/form/RadioRow';
import { Section } from '@/components/form/Section';
import { Sheet } from '@/components/sheets/Sheet';
import { useCloseSheet } from '@/components/sheets/SheetProvider';
import { t } from '@/i18n';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectSleepTimerSetting, type SleepTimerSetting } from '@/store/sleepTimer/selectors';
import { setSleepTimer } from '@/store/sleepTimer/thunks';
import { useSleepTimerCountdown } from './useSleepTimerCountdown';

const PRESET_MINUTES = [5, 15, 30, 45, 60];

const OPTIONS: { setting: SleepTimerSetting; title: string }[] = [
    ...PRESET_MINUTES.map((count) => ({ setting: count, title: t('sleepTimer.minutes', { count }) })),
    { setting: 'endOfTrack', title: t('sleepTimer.endOfTrack') },
];

export function SleepTimerSheet() {
    const dispatch = useAppDispatch();
    const closeSheet = useCloseSheet();
    const currentSetting = useAppSelector(selectSleepTimerSetting);
    const duration = useSleepTimerCountdown();
    const isRunning = currentSetting !== 'off';

    function chooseSetting(setting: SleepTimerSetting) {
        closeSheet();
        dispatch(setSleepTimer(setting));
    }

    return (
        <Sheet
            title={t('sleepTimer.title')}
            message={isRunning ? t('sleepTimer.timeLeft', { duration }) : t('sleepTimer.hint')}
        >
            <Section>
                {OPTIONS.map(({ setting, title }) => (
                    <RadioRow
                        key={setting}
                        title={title}
                        isSelected={setting === currentSetting}
                        onPress={() => chooseSetting(setting)}
                    />
                ))}
            </Section>
            <Button
                title={t(isRunning ? 'sleepTimer.turnOff' : 'common.cancel')}
                onPress={() => chooseSetting('off')}
            />
        </Sheet>
    );
}

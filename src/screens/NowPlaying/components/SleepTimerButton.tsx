import Moon from 'lucide-react-native/icons/moon';
import styled from 'styled-components/native';
import { IconButton } from '@/components/buttons/IconButton';
import { Touchable } from '@/components/buttons/Touchable';
import { Icon } from '@/components/Icon';
import { useOpenSheet } from '@/components/sheets/SheetProvider';
import { TabLabel } from '@/components/Typography';
import { t } from '@/i18n';
import { useAppSelector } from '@/store/hooks';
import { selectSleepTimerSetting } from '@/store/sleepTimer/selectors';
import { MIN_TOUCH_SIZE } from '@/theme';
import { SleepTimerSheet } from './SleepTimerSheet';
import { useSleepTimerCountdown } from './useSleepTimerCountdown';

const Container = styled(Touchable)`
    min-width: ${MIN_TOUCH_SIZE}px;
    align-items: center;
    padding: 6px 0;
`;

const Countdown = styled(TabLabel)`
    font-variant: tabular-nums;
`;

function CountdownButton({ onPress }: { onPress: () => void }) {
    const duration = useSleepTimerCountdown();
    return (
        <Container
            aria-label={t('sleepTimer.title')}
            aria-valuetext={t('sleepTimer.timeLeft', { duration })}
            onPress={onPress}
        >
            <Icon icon={Moon} size={18} color="accent" isFilled />
            <Countdown $color="accent">{duration}</Countdown>
        </Container>
    );
}

export function SleepTimerButton() {
    const openSheet = useOpenSheet();
    const isRunning = useAppSelector((state) => selectSleepTimerSetting(state) !== 'off');
    const openTimerSheet = () => openSheet(<SleepTimerSheet />);

    return isRunning ? (
        <CountdownButton onPress={openTimerSheet} />
    ) : (
        <IconButton icon={Moon} label={t('sleepTimer.title')} onPress={openTimerSheet} />
    );
}

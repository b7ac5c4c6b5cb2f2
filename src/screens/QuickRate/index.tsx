import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/buttons/IconButton';
import { Fill } from '@/components/Layout';
import { NavigationBar } from '@/components/screen/NavigationBar';
import { Screen } from '@/components/screen/Screen';
import { t } from '@/i18n';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectCurrentTrack } from '@/store/queue/selectors';
import { selectCanContinueQuickRate, selectQuickRatedCount } from '@/store/quickRate/selectors';
import { restoreSuspendedQueue } from '@/store/suspendedQueue/thunks';
import type { RootScreenProps } from '../routes';
import { Excerpt } from './components/Excerpt';
import { LastStep } from './components/LastStep';
import { Summary } from './components/Summary';

export function QuickRateScreen({ navigation }: RootScreenProps<'QuickRate'>) {
    const dispatch = useAppDispatch();
    const { bottom } = useSafeAreaInsets();
    const track = useAppSelector(selectCurrentTrack);
    const canContinue = useAppSelector(selectCanContinueQuickRate);
    const hasRatings = useAppSelector((state) => selectQuickRatedCount(state) > 0);
    const [isClosing, setIsClosing] = useState(false);
    const isRating = track !== undefined && canContinue && !isClosing;

    useEffect(() => () => dispatch(restoreSuspendedQueue({ mayResume: true })), [dispatch]);

    function handleClose() {
        if (isRating && hasRatings) {
            setIsClosing(true);
        } else {
            navigation.goBack();
        }
    }

    return (
        <Screen>
            <NavigationBar
                title={t('quickRate.title')}
                left={<IconButton icon={X} size={24} label={t('common.close')} onPress={handleClose} />}
            />
            <Fill style={{ paddingBottom: bottom + 8 }}>
                {isRating ? (
                    <Excerpt track={track} />
                ) : (
                    <Summary
                        onDone={navigation.goBack}
                        onContinue={canContinue ? () => setIsClosing(false) : undefined}
                    />
                )}
                <LastStep />
            </Fill>
        </Screen>
    );
}

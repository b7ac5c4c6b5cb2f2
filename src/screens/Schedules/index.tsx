import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Plus from 'lucide-react-native/icons/plus';
import { Button } from '@/components/buttons/Button';
import { IconButton } from '@/components/buttons/IconButton';
import { useCurrentTime } from '@/components/hooks/useCurrentTime';
import { NavigationBar } from '@/components/screen/NavigationBar';
import { Screen } from '@/components/screen/Screen';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { EmptyState } from '@/components/status/EmptyState';
import { t } from '@/i18n';
import { useAppSelector } from '@/store/hooks';
import { selectSchedules } from '@/store/schedules/slice';
import type { RootScreenProps } from '../routes';
import { NotificationBanner } from './components/NotificationBanner';
import { ScheduleCard } from './components/ScheduleCard';

const COUNTDOWN_INTERVAL_MS = 10_000;

export function SchedulesScreen({ navigation }: RootScreenProps<'Schedules'>) {
    const schedules = useAppSelector(selectSchedules);
    const nowMs = useCurrentTime(COUNTDOWN_INTERVAL_MS);
    const openEditor = () => navigation.navigate('ScheduleEditor', {});

    return (
        <Screen>
            <NavigationBar
                title={t('schedules.title')}
                right={
                    schedules.length > 0 && (
                        <IconButton
                            icon={Plus}
                            size={24}
                            color="accent"
                            label={t('schedules.add')}
                            onPress={openEditor}
                        />
                    )
                }
            />
            {schedules.length === 0 ? (
                <EmptyState
                    icon={AlarmClock}
                    title={t('schedules.empty.title')}
                    message={t('schedules.empty.message')}
                >
                    <Button variant="primary" icon={Plus} title={t('schedules.add')} onPress={openEditor} />
                </EmptyState>
            ) : (
                <ScrollContent>
                    {schedules.some((schedule) => schedule.enabled) && <NotificationBanner />}
                    {schedules.map((schedule) => (
                        <ScheduleCard key={schedule.id} schedule={schedule} nowMs={nowMs} />
                    ))}
                </ScrollContent>
            )}
        </Screen>
    );
}

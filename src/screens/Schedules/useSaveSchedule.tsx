import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { useOpenSheet } from '@/components/sheets/SheetProvider';
import type { ScheduleDefinition } from '@/domain/schedules/schedule';
import { t } from '@/i18n';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { requestNotificationPermission, resolveNotificationProblem } from '@/store/notificationAccess/thunks';
import { saveSchedule } from '@/store/schedules/saveSchedule';
import { selectEnabledSchedules } from '@/store/schedules/slice';

/** Returns a function that saves a schedule, and then asks for the permissions that it needs. */
export function useSaveSchedule(): (definition: ScheduleDefinition) => Promise<void> {
    const dispatch = useAppDispatch();
    const openSheet = useOpenSheet();
    const hadEnabledSchedule = useAppSelector((state) => selectEnabledSchedules(state).length > 0);

    return async (definition) => {
        dispatch(saveSchedule(definition));
        if (!definition.enabled) {
            return;
        }
        const { permission, allowsExactAlarms } = await dispatch(requestNotificationPermission());
        // Android has no prompt for exact alarms, only a page in its settings.
        if (permission === 'granted' && !allowsExactAlarms && !hadEnabledSchedule) {
            openSheet(
                <ConfirmSheet
                    variant="primary"
                    title={t('schedules.problems.inexact.title')}
                    message={t('schedules.problems.inexact.message')}
                    confirmTitle={t('schedules.problems.inexact.action')}
                    cancelTitle={t('schedules.notNow')}
                    onConfirm={() => dispatch(resolveNotificationProblem('inexact'))}
                />,
            );
        }
    };
}

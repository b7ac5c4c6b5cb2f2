import { Banner } from '@/components/status/Banner';
import { t } from '@/i18n';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectNotificationProblem } from '@/store/notificationAccess/slice';
import { resolveNotificationProblem } from '@/store/notificationAccess/thunks';

export function NotificationBanner() {
    const dispatch = useAppDispatch();
    const problem = useAppSelector(selectNotificationProblem);
    return (
        problem !== null && (
            <Banner
                title={t(`schedules.problems.${problem}.title`)}
                message={t(`schedules.problems.${problem}.message`)}
                action={{
                    title: t(`schedules.problems.${problem}.action`),
                    onPress: () => dispatch(resolveNotificationProblem(problem)),
                }}
            />
        )
    );
}

import Trash from 'lucide-react-native/icons/trash';
import { ListRow } from '@/components/form/ListRow';
import { Section } from '@/components/form/Section';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { useOpenSheet } from '@/components/sheets/SheetProvider';
import { formatTime } from '@/components/timePicker/formatTime';
import type { Schedule } from '@/domain/schedules/schedule';
import { t } from '@/i18n';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { scheduleDeleted, selectSchedule } from '@/store/schedules/slice';

/** Shows nothing for a schedule that is not saved yet. */
export function DeleteSection({ scheduleId, onDeleted }: { scheduleId?: string; onDeleted: () => void }) {
    const dispatch = useAppDispatch();
    const openSheet = useOpenSheet();
    const schedule = useAppSelector((state) => selectSchedule(state, scheduleId));

    function confirmDeletion({ id, time, targetName }: Schedule) {
        openSheet(
            <ConfirmSheet
                title={t('schedules.deletion.title')}
                message={t('schedules.deletion.message', { name: targetName, time: formatTime(time) })}
                confirmTitle={t('common.delete')}
                onConfirm={() => {
                    dispatch(scheduleDeleted(id));
                    onDeleted();
                }}
            />,
        );
    }

    return (
        schedule && (
            <Section>
                <ListRow
                    icon={Trash}
                    color="danger"
                    title={t('schedules.deletion.action')}
                    accessory={null}
                    onPress={() => confirmDeletion(schedule)}
                />
            </Section>
        )
    );
}

import { ListRow } from '@/components/form/ListRow';
import { useOpenSheet } from '@/components/sheets/SheetProvider';
import type { ScheduleTarget } from '@/domain/schedules/scheduleTarget';
import { t } from '@/i18n';
import { TARGET_ICONS } from './targetIcons';
import { TargetPickerSheet } from './TargetPickerSheet';

interface TargetRowProps {
    target: ScheduleTarget | null;
    isMissing: boolean;
    onChange: (target: ScheduleTarget) => void;
}

export function TargetRow({ target, isMissing, onChange }: TargetRowProps) {
    const openSheet = useOpenSheet();
    const openPicker = () => openSheet(<TargetPickerSheet selectedTarget={target} onSelect={onChange} />);

    if (target === null) {
        return (
            <ListRow
                icon={TARGET_ICONS.playlist}
                color="accent"
                title={t('schedules.editor.chooseTarget')}
                onPress={openPicker}
            />
        );
    }
    return (
        <ListRow
            icon={TARGET_ICONS[target.targetType]}
            title={target.targetName}
            caption={t(
                isMissing ? 'schedules.editor.missingTarget' : `schedules.targetTypes.${target.targetType}`,
            )}
            captionColor={isMissing ? 'danger' : undefined}
            onPress={openPicker}
        />
    );
}

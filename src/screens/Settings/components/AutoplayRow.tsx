import Play from 'lucide-react-native/icons/play';
import { PickerRow } from '@/components/form/PickerRow';
import { AUTOPLAY_MODES } from '@/domain/settings/settings';
import { t } from '@/i18n';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { settingsChanged } from '@/store/settings/slice';

const OPTIONS = AUTOPLAY_MODES.map((value) => ({ value, label: t(`settings.autoplay.${value}`) }));

export function AutoplayRow() {
    const dispatch = useAppDispatch();
    const value = useAppSelector((state) => state.settings.autoplay);
    return (
        <PickerRow
            icon={Play}
            label={t('settings.autoplay.title')}
            value={value}
            options={OPTIONS}
            onChange={(autoplay) => dispatch(settingsChanged({ autoplay }))}
        />
    );
}

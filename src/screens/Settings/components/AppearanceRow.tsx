import SunMoon from 'lucide-react-native/icons/sun-moon';
import { PickerRow } from '@/components/form/PickerRow';
import { APPEARANCES } from '@/domain/settings/settings';
import { t } from '@/i18n';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { settingsChanged } from '@/store/settings/slice';

const OPTIONS = APPEARANCES.map((value) => ({ value, label: t(`settings.appearance.${value}`) }));

export function AppearanceRow() {
    const dispatch = useAppDispatch();
    const value = useAppSelector((state) => state.settings.appearance);
    return (
        <PickerRow
            icon={SunMoon}
            label={t('settings.appearance.title')}
            value={value}
            options={OPTIONS}
            onChange={(appearance) => dispatch(settingsChanged({ appearance }))}
        />
    );
}

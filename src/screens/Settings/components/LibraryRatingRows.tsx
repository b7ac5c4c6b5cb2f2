import Pencil from 'lucide-react-native/icons/pencil';
import Star from 'lucide-react-native/icons/star';
import { ListRowContent } from '@/components/form/ListRow';
import { PickerRow } from '@/components/form/PickerRow';
import { Toggle, ToggleRow } from '@/components/form/Toggle';
import { RATING_SOURCES } from '@/domain/settings/settings';
import { t } from '@/i18n';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { settingsChanged } from '@/store/settings/slice';

const SOURCE_OPTIONS = RATING_SOURCES.map((value) => ({ value, label: t(`library.ratingSource.${value}`) }));

export function LibraryRatingRows() {
    const dispatch = useAppDispatch();
    const hasRatings = useAppSelector((state) => state.library.hasRatings);
    const settings = useAppSelector((state) => state.settings);
    const writeTitle = t('library.writeBack.title');
    const setWriteToLibrary = (writeToLibrary: boolean) => dispatch(settingsChanged({ writeToLibrary }));

    if (!hasRatings) {
        // A disabled `ToggleRow` would also dim the reason.
        return (
            <ListRowContent
                icon={Pencil}
                title={writeTitle}
                caption={t('library.writeBack.unsupported')}
                accessory={<Toggle label={writeTitle} isOn={false} disabled onChange={setWriteToLibrary} />}
            />
        );
    }
    return (
        <>
            <ToggleRow
                icon={Pencil}
                title={writeTitle}
                caption={t('library.writeBack.caption')}
                isOn={settings.writeToLibrary}
                onChange={setWriteToLibrary}
            />
            <PickerRow
                icon={Star}
                label={t('library.ratingSource.title')}
                value={settings.ratingSource}
                options={SOURCE_OPTIONS}
                onChange={(ratingSource) => dispatch(settingsChanged({ ratingSource }))}
            />
        </>
    );
}

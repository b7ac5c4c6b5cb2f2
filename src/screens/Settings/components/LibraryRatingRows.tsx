import Library from 'lucide-react-native/icons/library';
import Star from 'lucide-react-native/icons/star';
import { ListRowContent } from '@/components/form/ListRow';
import { PickerRow } from '@/components/form/PickerRow';
import { ToggleRow } from '@/components/form/Toggle';
import { RATING_SOURCES } from '@/domain/settings/settings';
import { t } from '@/i18n';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectWritesToLibrary } from '@/store/libraryStars/selectors';
import { settingsChanged } from '@/store/settings/slice';

const SOURCE_OPTIONS = RATING_SOURCES.map((value) => ({ value, label: t(`library.ratingSource.${value}`) }));

export function LibraryRatingRows() {
    const dispatch = useAppDispatch();
    const hasRatings = useAppSelector((state) => state.library.hasRatings);
    const source = useAppSelector((state) => state.settings.ratingSource);
    const writesToLibrary = useAppSelector(selectWritesToLibrary);
    return (
        <>
            {hasRatings ? (
                <PickerRow
                    icon={Star}
                    label={t('library.ratingSource.title')}
                    caption={t(`library.ratingSource.captions.${source}`)}
                    value={source}
                    options={SOURCE_OPTIONS}
                    onChange={(ratingSource) => dispatch(settingsChanged({ ratingSource }))}
                />
            ) : (
                <ListRowContent
                    icon={Star}
                    title={t('library.ratingSource.title')}
                    value={t('library.ratingSource.starling')}
                />
            )}
            <ToggleRow
                icon={Library}
                title={t('library.writeBack.title')}
                caption={t(hasRatings ? 'library.writeBack.caption' : 'library.noRatings')}
                isOn={writesToLibrary}
                disabled={!hasRatings}
                onChange={(writeToLibrary) => dispatch(settingsChanged({ writeToLibrary }))}
            />
        </>
    );
}

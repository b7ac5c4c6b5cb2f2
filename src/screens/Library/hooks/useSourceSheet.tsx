import { ChoiceSheet } from '@/components/sheets/ChoiceSheet';
import { useOpenSheet } from '@/components/sheets/SheetProvider';
import { SOURCE_FILTERS } from '@/domain/browse/sourceFilter';
import { t } from '@/i18n';
import { selectSourceFilter } from '@/store/browse/selectors';
import { listOptionsChanged } from '@/store/browse/slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

/** Returns a function that opens the choice of the source filter. */
export function useSourceSheet(): () => void {
    const dispatch = useAppDispatch();
    const openSheet = useOpenSheet();
    const selectedSource = useAppSelector(selectSourceFilter);
    return () =>
        openSheet(
            <ChoiceSheet
                label={t('browse.filters.sourceTitle')}
                value={selectedSource}
                options={SOURCE_FILTERS.map((value) => ({
                    value,
                    label: t(`browse.filters.source.${value}`),
                }))}
                onChange={(source) => dispatch(listOptionsChanged({ source }))}
            />,
        );
}

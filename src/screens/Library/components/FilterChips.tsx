import ListFilter from 'lucide-react-native/icons/list-filter';
import Star from 'lucide-react-native/icons/star';
import { ScrollView, View } from 'react-native';
import { Chip } from '@/components/buttons/Chip';
import { RATING_FILTERS } from '@/domain/browse/listOptions';
import { t } from '@/i18n';
import { selectSourceFilter } from '@/store/browse/selectors';
import { listOptionsChanged } from '@/store/browse/slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { PAGE_MARGIN } from '@/theme';
import { useSourceSheet } from '../hooks/useSourceSheet';

function RatingChips() {
    const dispatch = useAppDispatch();
    const selectedFilter = useAppSelector((state) => state.browse.ratingFilter);
    return RATING_FILTERS.map((ratingFilter) => (
        <Chip
            key={ratingFilter}
            role="radio"
            aria-checked={ratingFilter === selectedFilter}
            title={t(`browse.filters.rating.${ratingFilter}`)}
            {...(ratingFilter === 'topRated' && {
                icon: Star,
                'aria-label': t('browse.filters.topRatedLabel'),
            })}
            isProminent={ratingFilter === selectedFilter}
            onPress={() => dispatch(listOptionsChanged({ ratingFilter }))}
        />
    ));
}

/** The filters of a tab. An active source filter comes first, so that it never hides music unnoticed. */
export function FilterChips({ hasRatingFilter }: { hasRatingFilter: boolean }) {
    const openSourceSheet = useSourceSheet();
    const source = useAppSelector(selectSourceFilter);
    const isSourceFiltered = source !== 'both';
    const sourceChip = (
        <Chip
            icon={ListFilter}
            title={t(`browse.filters.source.${source}`)}
            isProminent={isSourceFiltered}
            onPress={openSourceSheet}
        />
    );
    return (
        <View>
            <ScrollView
                horizontal
                showsHorizontalScrollIndicator={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={{ gap: 8, paddingHorizontal: PAGE_MARGIN }}
            >
                {isSourceFiltered && sourceChip}
                {hasRatingFilter && <RatingChips />}
                {hasRatingFilter && !isSourceFiltered && sourceChip}
            </ScrollView>
        </View>
    );
}

import type { RatingTarget } from '@/domain/ratings/rating';
import { t } from '@/i18n';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectStars } from '@/store/ratings/selectors';
import { setStars, toggleStars } from '@/store/ratings/tapThunks';
import type { RatingSize } from './RatingButton';
import { StarInput } from './Stars';

/** Shows and edits the stars of `track`. It subscribes by itself, so a rating re-renders nothing around it. */
export function TrackStars({ track, size }: { track: RatingTarget; size: RatingSize }) {
    const dispatch = useAppDispatch();
    const stars = useAppSelector((state) => selectStars(state, track.ratingKey));
    return (
        <StarInput
            label={t('rating.label', { title: track.title })}
            stars={stars}
            size={size}
            onTap={(tappedStars) => dispatch(toggleStars(track, tappedStars))}
            onAdjust={(adjustedStars) => dispatch(setStars(track, adjustedStars))}
        />
    );
}

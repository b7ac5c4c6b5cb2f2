import Heart from 'lucide-react-native/icons/heart';
import ThumbsDown from 'lucide-react-native/icons/thumbs-down';
import type { RatingTarget } from '@/domain/ratings/rating';
import { t } from '@/i18n';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectVisibleLove } from '@/store/ratings/selectors';
import { toggleLove } from '@/store/ratings/tapThunks';
import { RatingButton, type RatingSize } from './RatingButton';

const APPEARANCES = {
    love: { icon: Heart, activeColor: 'love' },
    dislike: { icon: ThumbsDown, activeColor: 'text' },
} as const;

const ICON_SIZES: Record<RatingSize, number> = { large: 26, row: 17 };

interface LoveButtonProps {
    track: RatingTarget;
    love: 'love' | 'dislike';
    size: RatingSize;
}

/** The heart or the thumbs-down of `track`. */
export function LoveButton({ track, love, size }: LoveButtonProps) {
    const dispatch = useAppDispatch();
    const isActive = useAppSelector((state) => selectVisibleLove(state, track.ratingKey) === love);
    const { icon, activeColor } = APPEARANCES[love];
    return (
        <RatingButton
            role="checkbox"
            aria-label={t(`rating.${love}`, { title: track.title })}
            aria-checked={isActive}
            size={size}
            iconProps={{
                icon,
                size: ICON_SIZES[size],
                isFilled: isActive,
                color: isActive ? activeColor : 'outline',
                strokeWidth: 1.5,
            }}
            onTap={() => dispatch(toggleLove(track, love))}
        />
    );
}

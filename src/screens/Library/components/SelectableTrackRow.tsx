import Check from 'lucide-react-native/icons/check';
import styled from 'styled-components/native';
import { Icon } from '@/components/Icon';
import { StarDisplay } from '@/components/rating/Stars';
import { TrackRow, type TrackRowProps } from '@/components/tracks/TrackRow';
import { useAppSelector } from '@/store/hooks';
import { selectStars } from '@/store/ratings/selectors';

/** Extends the row's target over the stars and the check mark. */
const Trailing = styled.Pressable`
    flex-direction: row;
    align-items: center;
    align-self: stretch;
    gap: 12px;
    padding: 11px 8px 11px 4px;
`;

const CheckCircle = styled.View<{ $isChecked: boolean }>`
    width: 22px;
    height: 22px;
    align-items: center;
    justify-content: center;
    border-radius: 11px;
    border-width: ${({ $isChecked }) => ($isChecked ? 0 : 1.5)}px;
    border-color: ${({ theme }) => theme.colors.outline};
    background-color: ${({ theme, $isChecked }) => ($isChecked ? theme.colors.accent : 'transparent')};
`;

/** A track row with a check mark in place of the rating controls. */
export function SelectableTrackRow({ isSelected, ...rowProps }: TrackRowProps & { isSelected: boolean }) {
    const stars = useAppSelector((state) => selectStars(state, rowProps.track.ratingKey));
    return (
        <TrackRow
            {...rowProps}
            isHighlighted={isSelected}
            trailing={
                <Trailing aria-hidden tabIndex={-1} onPress={rowProps.onPress}>
                    <StarDisplay stars={stars} />
                    <CheckCircle $isChecked={isSelected}>
                        {isSelected && <Icon icon={Check} size={14} color="background" strokeWidth={3} />}
                    </CheckCircle>
                </Trailing>
            }
        />
    );
}

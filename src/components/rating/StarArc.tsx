import Star from 'lucide-react-native/icons/star';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { Icon } from '../Icon';

const ARC_STARS = [
    { size: 26, marginTop: 54, opacity: 0.3 },
    { size: 38, marginTop: 28, opacity: 0.6 },
    { size: 62, marginTop: 0, opacity: 1 },
    { size: 38, marginTop: 28, opacity: 0.6 },
    { size: 26, marginTop: 54, opacity: 0.3 },
];

const Arc = styled.View`
    flex-direction: row;
    justify-content: center;
    gap: 6px;
`;

/** The app's illustration: five stars in an arc. */
export function StarArc() {
    return (
        <Arc aria-hidden>
            {ARC_STARS.map(({ size, ...style }, index) => (
                <View key={index} style={style}>
                    <Icon icon={Star} size={size} color="star" isFilled />
                </View>
            ))}
        </Arc>
    );
}

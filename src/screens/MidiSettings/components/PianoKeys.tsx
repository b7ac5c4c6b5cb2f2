import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

const HEIGHT = 56;
const KEY_SPACING = 17;
const WHITE_KEYS_PER_OCTAVE = 7;
const WHITE_KEY_INDEXES = Array.from({ length: 3 * WHITE_KEYS_PER_OCTAVE }, (_, index) => index);
/** A black key follows every white key but E and B. */
const BLACK_KEY_INDEXES = WHITE_KEY_INDEXES.filter(
    (index) => ![2, 6].includes(index % WHITE_KEYS_PER_OCTAVE),
);
const C_MAJOR_CHORD_INDEXES = [7, 9, 11];

/** A decorative keyboard. */
export function PianoKeys() {
    const { colors } = useTheme();
    return (
        <View aria-hidden>
            <Svg
                width="100%"
                height={HEIGHT}
                viewBox={`0 0 ${WHITE_KEY_INDEXES.length * KEY_SPACING} ${HEIGHT}`}
                preserveAspectRatio="none"
            >
                {WHITE_KEY_INDEXES.map((index) => (
                    <Rect
                        key={index}
                        x={index * KEY_SPACING + 0.75}
                        width={KEY_SPACING - 1.5}
                        height={HEIGHT}
                        fill={C_MAJOR_CHORD_INDEXES.includes(index) ? colors.star : colors.strongFill}
                    />
                ))}
                {BLACK_KEY_INDEXES.map((index) => (
                    <Rect
                        key={index}
                        x={(index + 1) * KEY_SPACING - 5}
                        y={-2}
                        width={10}
                        height={35}
                        rx={2}
                        fill="black"
                    />
                ))}
            </Svg>
        </View>
    );
}

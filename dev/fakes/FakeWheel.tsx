import { useRef } from 'react';
import { ScrollView, type NativeScrollEvent } from 'react-native';
import styled from 'styled-components/native';
import { BodyText } from '@/components/Typography';

interface FakeWheelProps {
    name: string;
    labels: string[];
    selectedIndex: number;
    onSelect: (index: number) => void;
}

export const WHEEL_ROW_HEIGHT = 36;

const WHEEL_STYLE = { flexGrow: 0, width: 68, height: WHEEL_ROW_HEIGHT * 5, scrollSnapType: 'y mandatory' };
const CONTENT_STYLE = { paddingVertical: WHEEL_ROW_HEIGHT * 2 };
const LABEL_STYLE = { scrollSnapAlign: 'center' };
const OPACITY_BY_DISTANCE = [1, 0.45];

const WheelLabel = styled(BodyText)`
    font-size: 22px;
    font-variant: tabular-nums;
    line-height: ${WHEEL_ROW_HEIGHT}px;
    text-align: center;
`;

/** One column of `FakeTimePicker`. Scrolling or a tap selects a label. */
export function FakeWheel({ name, labels, selectedIndex, onSelect }: FakeWheelProps) {
    const scrollViewRef = useRef<ScrollView>(null);

    function scrollToIndex(index: number) {
        scrollViewRef.current?.scrollTo({ y: index * WHEEL_ROW_HEIGHT, animated: false });
    }

    function handlePress(index: number) {
        onSelect(index);
        scrollToIndex(index);
    }

    function handleScroll({ contentOffset }: NativeScrollEvent) {
        const index = Math.round(contentOffset.y / WHEEL_ROW_HEIGHT);
        if (index !== selectedIndex && index in labels) {
            onSelect(index);
        }
    }

    return (
        <ScrollView
            ref={scrollViewRef}
            role="radiogroup"
            aria-label={name}
            style={WHEEL_STYLE}
            contentContainerStyle={CONTENT_STYLE}
            showsVerticalScrollIndicator={false}
            scrollEventThrottle={32}
            onLayout={() => scrollToIndex(selectedIndex)}
            onScroll={({ nativeEvent }) => handleScroll(nativeEvent)}
        >
            {labels.map((label, index) => (
                <WheelLabel
                    key={label}
                    role="radio"
                    allowFontScaling={false}
                    aria-label={`${name} ${label}`}
                    aria-checked={index === selectedIndex}
                    style={{
                        ...LABEL_STYLE,
                        opacity: OPACITY_BY_DISTANCE[Math.abs(index - selectedIndex)] ?? 0.18,
                    }}
                    onPress={() => handlePress(index)}
                >
                    {label}
                </WheelLabel>
            ))}
        </ScrollView>
    );
}

import { useRef, useState } from 'react';
import type { GestureResponderEvent } from 'react-native';
import styled from 'styled-components/native';
import { getAdjustableProps } from '@/components/accessibility/getAdjustableProps';
import { MINI_PLAYER_HEIGHT } from '@/components/player/MiniPlayer';
import { BodyText } from '@/components/Typography';
import { SECTION_LABELS } from '@/domain/browse/titleOrder';
import { t } from '@/i18n';
import { fonts } from '@/theme';

const LABEL_HEIGHT = 15;
const MIN_LABEL_HEIGHT = 12;

const Overlay = styled.View`
    position: absolute;
    top: 4px;
    right: 0;
    bottom: ${MINI_PLAYER_HEIGHT + 4}px;
    width: 20px;
    justify-content: center;
`;

const Strip = styled.View`
    flex: 1;
    max-height: ${SECTION_LABELS.length * LABEL_HEIGHT}px;
`;

/** Touches pass through to the strip, so that their location is relative to it. */
const Labels = styled.View`
    flex: 1;
    align-items: center;
    justify-content: space-around;
    overflow: hidden;
    pointer-events: none;
`;

const SectionLabel = styled(BodyText)`
    font-family: ${fonts.semibold};
    font-size: 10px;
    line-height: ${MIN_LABEL_HEIGHT}px;
`;

/** The A–Z strip at the edge of a list. Screen readers get it as one adjustable control. */
export function AlphabetIndex({ onSelect }: { onSelect: (label: string) => void }) {
    const [height, setHeight] = useState(SECTION_LABELS.length * LABEL_HEIGHT);
    const [selectedIndex, setSelectedIndex] = useState(0);
    const stripPageY = useRef(0);
    const labelInterval = Math.ceil((SECTION_LABELS.length * MIN_LABEL_HEIGHT) / height);

    function selectSection(sectionIndex: number) {
        const label = SECTION_LABELS[sectionIndex];
        if (label !== undefined) {
            setSelectedIndex(sectionIndex);
            onSelect(label);
        }
    }

    const getTouchedIndex = (pageY: number) =>
        Math.floor(((pageY - stripPageY.current) / height) * SECTION_LABELS.length);

    function handleTouchStart({ nativeEvent: { pageY, locationY } }: GestureResponderEvent) {
        stripPageY.current = pageY - locationY;
        selectSection(getTouchedIndex(pageY));
    }

    function handleTouchMove({ nativeEvent: { pageY } }: GestureResponderEvent) {
        if (getTouchedIndex(pageY) !== selectedIndex) {
            selectSection(getTouchedIndex(pageY));
        }
    }

    const accessibilityProps = getAdjustableProps({
        label: t('browse.alphabetIndex'),
        valueText: SECTION_LABELS[selectedIndex],
        onAdjust: (step) => selectSection(selectedIndex + step),
    });

    return (
        <Overlay>
            <Strip
                {...accessibilityProps}
                onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
                onStartShouldSetResponder={() => true}
                onResponderTerminationRequest={() => false}
                onResponderGrant={handleTouchStart}
                onResponderMove={handleTouchMove}
            >
                <Labels>
                    {SECTION_LABELS.filter((_, index) => index % labelInterval === 0).map((label) => (
                        <SectionLabel key={label} $color="accent" allowFontScaling={false} selectable={false}>
                            {label}
                        </SectionLabel>
                    ))}
                </Labels>
            </Strip>
        </Overlay>
    );
}

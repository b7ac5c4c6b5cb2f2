import styled from 'styled-components/native';
import { controlShadow, radii } from '@/theme';
import { Touchable } from '../buttons/Touchable';
import { COMPACT_FONT_SCALE, Label } from '../Typography';
import type { ChoiceProps } from './choice';

const Group = styled.View`
    flex-direction: row;
    padding: 3px;
    border-radius: ${radii.control}px;
    background-color: ${({ theme }) => theme.colors.fill};
`;

const Segment = styled(Touchable)<{ $isSelected: boolean }>`
    flex: 1;
    justify-content: center;
    min-height: 38px;
    border-radius: 8px;
    background-color: ${({ theme, $isSelected }) => ($isSelected ? theme.colors.control : 'transparent')};
`;

const SegmentLabel = styled(Label)`
    font-size: 14px;
`;

export function SegmentedControl<Value extends string>({
    label,
    value,
    options,
    onChange,
}: ChoiceProps<Value>) {
    return (
        <Group role="radiogroup" aria-label={label}>
            {options.map((option) => {
                const isSelected = option.value === value;
                return (
                    <Segment
                        key={option.value}
                        role="radio"
                        aria-checked={isSelected}
                        $isSelected={isSelected}
                        style={isSelected ? controlShadow : undefined}
                        hitSlop={{ top: 3, bottom: 3 }}
                        onPress={() => onChange(option.value)}
                    >
                        <SegmentLabel $isCentered maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                            {option.label}
                        </SegmentLabel>
                    </Segment>
                );
            })}
        </Group>
    );
}

import type { TextInputProps } from 'react-native';
import styled from 'styled-components/native';
import { Input } from '@/components/form/TextField';
import { COMPACT_FONT_SCALE } from '@/components/Typography';
import { MIN_TOUCH_SIZE } from '@/theme';

interface PillInputProps extends TextInputProps {
    isInvalid: boolean;
}

const Container = styled.View<{ $isNumeric: boolean }>`
    width: ${({ $isNumeric }) => ($isNumeric ? 60 : 90)}px;
    padding: 0 ${({ $isNumeric }) => ($isNumeric ? 0 : 10)}px;
    flex-grow: ${({ $isNumeric }) => ($isNumeric ? 0 : 1)};
`;

/** Shorter than the input, which keeps a full-size touch target. */
const Background = styled.View<{ $isInvalid: boolean }>`
    position: absolute;
    top: 6px;
    right: 0;
    bottom: 6px;
    left: 0;
    border-radius: 8px;
    border-width: 1px;
    border-color: ${({ theme, $isInvalid }) => ($isInvalid ? theme.colors.danger : 'transparent')};
    background-color: ${({ theme }) => theme.colors.control};
`;

const Field = styled(Input)`
    position: relative;
    height: ${MIN_TOUCH_SIZE}px;
    font-size: 14px;
`;

/** A text input that looks like the `DropdownPill` beside it. */
export function PillInput({ isInvalid, ...props }: PillInputProps) {
    const isNumeric = props.inputMode === 'numeric';
    return (
        <Container $isNumeric={isNumeric}>
            <Background $isInvalid={isInvalid} />
            <Field
                autoCorrect={false}
                enterKeyHint="done"
                selectTextOnFocus={isNumeric}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                style={{ textAlign: isNumeric ? 'center' : 'left' }}
                {...props}
            />
        </Container>
    );
}

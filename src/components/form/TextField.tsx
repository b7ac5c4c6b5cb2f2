import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { useTheme } from 'styled-components/native';
import { fonts, radii } from '@/theme';
import { Column } from '../Layout';
import { useIsInSheet } from '../sheets/SheetProvider';
import { StrongCaption } from '../Typography';
import { FieldError } from './FieldError';

const SELECTION_ALPHA_HEX = '66';

/** A bare text input in the app's font and colors. Inside a sheet, it lifts the sheet above the keyboard. */
export function Input({ style, ...props }: TextInputProps) {
    const { colors, isDark } = useTheme();
    const NativeInput = useIsInSheet() ? BottomSheetTextInput : TextInput;
    return (
        <NativeInput
            keyboardAppearance={isDark ? 'dark' : 'light'}
            placeholderTextColor={colors.secondaryText}
            cursorColor={colors.star}
            selectionHandleColor={colors.star}
            // iOS makes the highlight translucent by itself. On Android an opaque one hides white text.
            selectionColor={Platform.OS === 'android' ? colors.star + SELECTION_ALPHA_HEX : colors.star}
            {...props}
            style={[
                {
                    color: colors.text,
                    fontFamily: fonts.regular,
                    fontSize: 16,
                    minWidth: 0,
                    outlineStyle: 'solid',
                    outlineWidth: 0,
                    padding: 0,
                },
                style,
            ]}
        />
    );
}

interface TextFieldProps extends TextInputProps {
    label: string;
    error?: string;
}

export function TextField({ label, error, style, ...props }: TextFieldProps) {
    const { colors } = useTheme();
    const fieldStyle = {
        minHeight: 48,
        paddingHorizontal: 14,
        paddingVertical: 12,
        borderRadius: radii.control,
        borderWidth: 1,
        borderColor: error === undefined ? 'transparent' : colors.danger,
        backgroundColor: colors.fill,
    };
    return (
        <Column $gap={6}>
            <StrongCaption aria-hidden>{label}</StrongCaption>
            <Input aria-label={label} {...props} style={[fieldStyle, style]} />
            {error !== undefined && <FieldError message={error} />}
        </Column>
    );
}

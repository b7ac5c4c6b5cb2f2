import { Picker } from '@react-native-picker/picker';
import { useState, type PropsWithChildren } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { t } from '@/i18n';
import { fonts } from '@/theme';
import { Button } from '../buttons/Button';
import { Touchable } from '../buttons/Touchable';
import { Sheet } from '../sheets/Sheet';
import { useCloseSheet, useOpenSheet } from '../sheets/SheetProvider';
import { getSelectedLabel, type ChoiceOption, type ChoiceProps } from './choice';

/** Not 0, because TalkBack skips a fully transparent view. */
const INVISIBLE_OPACITY = 0.004;

function renderItems(options: readonly ChoiceOption<string>[]) {
    return options.map(({ value, label }) => <Picker.Item key={value} value={value} label={label} />);
}

function WheelSheet<Value extends string>({ label, value, options, onChange }: ChoiceProps<Value>) {
    const { colors } = useTheme();
    const closeSheet = useCloseSheet();
    const [selectedValue, setSelectedValue] = useState(value);

    function confirmSelection() {
        closeSheet();
        onChange(selectedValue);
    }

    return (
        <Sheet title={label}>
            <Picker
                accessibilityLabel={label}
                selectedValue={selectedValue}
                onValueChange={(newValue) => setSelectedValue(newValue)}
                itemStyle={{ color: colors.text, fontFamily: fonts.regular }}
            >
                {renderItems(options)}
            </Picker>
            <Button variant="primary" title={t('common.done')} onPress={confirmSelection} />
        </Sheet>
    );
}

/** Makes `children` open the system picker: a wheel in a sheet on iOS, and a dialog on Android. */
export function PickerTrigger<Value extends string>({
    children,
    ...choice
}: PropsWithChildren<ChoiceProps<Value>>) {
    const openSheet = useOpenSheet();

    if (Platform.OS === 'ios') {
        return (
            <Touchable
                aria-label={choice.label}
                aria-valuetext={getSelectedLabel(choice)}
                onPress={() => openSheet(<WheelSheet {...choice} />)}
            >
                {children}
            </Touchable>
        );
    }
    return (
        <View>
            <View aria-hidden>{children}</View>
            <Picker
                // The picker has no accessibility value, and its label replaces its text for TalkBack.
                accessibilityLabel={`${choice.label}, ${getSelectedLabel(choice)}`}
                prompt={choice.label}
                selectedValue={choice.value}
                onValueChange={(newValue) => choice.onChange(newValue)}
                style={[
                    StyleSheet.absoluteFill,
                    { opacity: INVISIBLE_OPACITY, width: '100%', height: '100%' },
                ]}
            >
                {renderItems(choice.options)}
            </Picker>
        </View>
    );
}

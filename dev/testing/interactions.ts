import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen, within } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { advanceTime } from './renderApp';

export type TestElement = ReturnType<typeof screen.getByRole>;

export async function pressElement(element: TestElement): Promise<void> {
    fireEvent.press(element);
    await advanceTime();
}

/** Presses the only control with `role` and `name` in the top sheet or the current screen. */
export function pressButton(name: string | RegExp, role = 'button'): Promise<void> {
    return pressElement(screen.getByRole(role, { name }));
}

export async function typeText(label: string | RegExp, text: string): Promise<void> {
    fireEvent.changeText(screen.getByLabelText(label), text);
    await advanceTime();
}

/** Finds the stars of the track `title`. Where a row and the mini player both show them, the row's. */
export function getStarControl(title: string): TestElement {
    return screen.getAllByRole('adjustable', { name: `Rating for ${title}` })[0] as TestElement;
}

export function pressStar(title: string, position: number): Promise<void> {
    return pressElement(within(getStarControl(title)).getByTestId(`star-${position}`));
}

/** Chooses `optionLabel` in the system picker `label`: in its sheet on iOS, and in its dialog on Android. */
export async function choosePickerOption(label: string, optionLabel: string): Promise<void> {
    if (Platform.OS === 'ios') {
        await pressButton(label);
    }
    const picker = screen
        .UNSAFE_getAllByType(Picker)
        .find(({ props }) => (props.prompt ?? props.accessibilityLabel) === label);
    const items: ReactElement<{ label: string; value: string }>[] = picker?.props.children ?? [];
    const item = items.find(({ props }) => props.label === optionLabel);
    if (!picker || !item) {
        throw new Error(`No picker with label "${label}" offers optionLabel "${optionLabel}"`);
    }
    fireEvent(picker, 'valueChange', item.props.value);
    await (Platform.OS === 'ios' ? pressButton('Done') : advanceTime());
}

import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { uses24HourClock } from 'react-native-localize';
import { ThemeProvider } from 'styled-components/native';
import { lightTheme } from '@/theme';
import { DeviceTimePicker } from './DeviceTimePicker';
import { formatTime } from './formatTime';

// On Android, the library requires its native modules when it is imported.
jest.mock('@react-native-community/datetimepicker', () => {
    Object.assign(jest.requireActual('react-native').NativeModules, {
        RNCDatePicker: {},
        RNCTimePicker: {},
        RNCMaterialDatePicker: {},
        RNCMaterialTimePicker: {},
    });
    return jest.requireActual('@react-native-community/datetimepicker');
});

/** Shows the picker at 18:30, and returns the options that the system's wheel or dialog received. */
function openPicker(onChange = jest.fn()) {
    render(
        <ThemeProvider theme={lightTheme}>
            <DeviceTimePicker time="18:30" onChange={onChange} />
        </ThemeProvider>,
    );
    if (Platform.OS === 'ios') {
        return screen.UNSAFE_getByType(DateTimePicker).props;
    }
    const openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockReturnValue();
    fireEvent.press(screen.getByRole('button', { name: 'Time' }));
    return openDialog.mock.lastCall?.[0];
}

test("the system's picker opens at the schedule's time", () => {
    expect(openPicker()).toMatchObject({ timeZoneName: 'UTC', value: new Date('2001-01-01T18:30Z') });
});

test('a picked time is reported as HH:mm', () => {
    const onChange = jest.fn();

    openPicker(onChange)?.onValueChange({}, new Date('2001-01-01T06:05Z'));

    expect(onChange).toHaveBeenCalledWith('06:05');
});

test.each([
    ['00:05', '12:05 AM'],
    ['12:00', '12:00 PM'],
    ['18:30', '6:30 PM'],
])('a 12-hour device shows %s as %s', (time, expectedText) => {
    jest.mocked(uses24HourClock).mockReturnValueOnce(false);

    expect(formatTime(time)).toBe(expectedText);
});

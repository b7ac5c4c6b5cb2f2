import { Appearance } from 'react-native';
import { choosePickerOption, pressButton } from '@dev/testing/interactions';
import { renderApp } from '@dev/testing/renderApp';

test("the Appearance setting also sets the color scheme of the system's dialogs", async () => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
    await renderApp();
    await pressButton('Settings');

    await choosePickerOption('Appearance', 'Dark');

    expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});

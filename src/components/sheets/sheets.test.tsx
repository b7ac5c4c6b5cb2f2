import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard, Platform } from 'react-native';
import { pressButton } from '@dev/testing/interactions';
import { openTab, renderLibrary } from '@dev/testing/library';
import { runEvent } from '@dev/testing/renderApp';

/** Opens the sheet of the New button in Playlists. */
async function renderSheet(): Promise<void> {
    await renderLibrary();
    await openTab('Playlists');
    await pressButton('New');
}

test("VoiceOver's escape gesture closes the sheet", async () => {
    await renderSheet();

    await runEvent(() => fireEvent(screen.getByText('New smart playlist'), 'accessibilityEscape'));

    expect(screen.getByRole('heading', { name: 'Playlists' })).toBeOnTheScreen();
});

test('a sheet that finishes closing leaves the keyboard of the next sheet open', async () => {
    await renderSheet();
    const { onClose } = screen.UNSAFE_getByProps({ keyboardBlurBehavior: 'restore' }).props;
    await pressButton('New playlist');
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await runEvent(onClose);

    expect(dismissKeyboard).not.toHaveBeenCalled();
});

if (Platform.OS === 'android') {
    test('the back button closes the sheet, not the screen', async () => {
        await renderSheet();

        await runEvent(() => DeviceEventEmitter.emit('hardwareBackPress'));

        expect(screen.getByRole('heading', { name: 'Playlists' })).toBeOnTheScreen();
    });
}

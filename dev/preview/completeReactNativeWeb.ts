import { TextInput } from 'react-native';

/** Adds what react-native-web lacks of the React Native API that our libraries call. */
export function completeReactNativeWeb(): void {
    // @gorhom/bottom-sheet calls this when an input in a sheet loses focus.
    Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
}

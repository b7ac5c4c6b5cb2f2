import { Appearance, ScrollView, TextInput, type ScrollViewProps } from 'react-native';
import { mapComponentProps } from './mapComponentProps';

/** Adds to react-native-web the behavior of a phone that the app relies on. */
export function completeReactNativeWeb(): void {
    // A browser has no system dialogs to restyle.
    Object.assign(Appearance, { setColorScheme: () => undefined });

    // @gorhom/bottom-sheet calls this when an input in a sheet loses focus.
    Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

    // A browser scrolls even a clipped view to reveal a focused input, which displaces an opening sheet.
    for (const { prototype } of [HTMLInputElement, HTMLTextAreaElement]) {
        prototype.focus = function focusWithoutScrolling() {
            HTMLElement.prototype.focus.call(this, { preventScroll: true });
        };
    }

    // A browser has no event for the start of a scroll by hand. The mouse wheel is the nearest.
    mapComponentProps(ScrollView, (props: ScrollViewProps) => ({
        onWheel: props.onScrollBeginDrag,
        ...props,
    }));
}

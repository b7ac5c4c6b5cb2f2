import { ScrollView, TextInput, type ScrollViewProps } from 'react-native';
import { mapComponentProps } from './mapComponentProps';

/** Makes text inputs and scroll views in react-native-web behave as they do on a phone. */
export function completeReactNativeWeb(): void {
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

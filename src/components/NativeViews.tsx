import { createContext, useContext, type ComponentType } from 'react';
import type { TimePickerProps } from './timePicker/TimePickerProps';

/** The platform's own views. The entry point passes them to `<App>`, as it passes services to the store. */
export interface NativeViews {
    TimePicker: ComponentType<TimePickerProps>;
}

export const NativeViewsContext = createContext<NativeViews | null>(null);

export function useNativeViews(): NativeViews {
    const nativeViews = useContext(NativeViewsContext);
    if (!nativeViews) {
        throw new Error('useNativeViews() needs a <NativeViewsContext> ancestor');
    }
    return nativeViews;
}

import type { PropsWithChildren } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PAGE_MARGIN } from '@/theme';

/** The scrolling body of a form or settings screen, with page margins and space between its sections. */
export function ScrollContent({ children }: PropsWithChildren) {
    const { bottom } = useSafeAreaInsets();
    return (
        <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{
                gap: 18,
                paddingTop: 8,
                paddingHorizontal: PAGE_MARGIN,
                paddingBottom: bottom + 24,
            }}
        >
            {children}
        </ScrollView>
    );
}

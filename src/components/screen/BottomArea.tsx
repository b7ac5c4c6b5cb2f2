import { useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useNoticeOffset } from '../notices/NoticeProvider';

/** Holds the controls at the bottom of a screen: above the bottom inset, and below any notice. */
export function BottomArea({ children }: PropsWithChildren) {
    const { bottom } = useSafeAreaInsets();
    const [height, setHeight] = useState(0);
    useNoticeOffset(height);
    return (
        <View
            style={{ marginBottom: bottom }}
            onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        >
            {children}
        </View>
    );
}

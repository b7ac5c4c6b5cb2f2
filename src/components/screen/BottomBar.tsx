import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { PAGE_MARGIN } from '@/theme';
import { Row } from '../Layout';
import { useNoticeOffset } from '../notices/NoticeProvider';

const Bar = styled(Row)`
    padding: 8px ${PAGE_MARGIN}px;
`;

/** Keeps a screen's main buttons in view below its scrolling content. `accessory` and notices go above them. */
export function BottomBar({ accessory, children }: PropsWithChildren<{ accessory?: ReactNode }>) {
    const { bottom } = useSafeAreaInsets();
    const [height, setHeight] = useState(0);
    useNoticeOffset(height);
    return (
        <View
            style={{ marginBottom: bottom }}
            onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        >
            {accessory}
            <Bar $gap={8}>{children}</Bar>
        </View>
    );
}

import { useFocusEffect } from '@react-navigation/native';
import { createContext, useCallback, useContext, useState, type PropsWithChildren } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { PAGE_MARGIN } from '@/theme';
import { Column } from '../Layout';
import { NoticeToast, WriteErrorToast } from './Toasts';

const SetNoticeOffsetContext = createContext<(offset: number) => void>(() => undefined);

const Overlay = styled(Column)`
    position: absolute;
    left: ${PAGE_MARGIN}px;
    right: ${PAGE_MARGIN}px;
`;

/** While the calling screen has focus, keeps notices `offset` points above the bottom safe area. */
export function useNoticeOffset(offset: number): void {
    const setOffset = useContext(SetNoticeOffsetContext);
    useFocusEffect(
        useCallback(() => {
            setOffset(offset);
            return () => setOffset(0);
        }, [offset, setOffset]),
    );
}

/** Shows the store's notice, and any failure to save, above every screen and sheet. */
export function NoticeProvider({ children }: PropsWithChildren) {
    const { bottom } = useSafeAreaInsets();
    const [offset, setOffset] = useState(0);
    return (
        <SetNoticeOffsetContext value={setOffset}>
            {children}
            <Overlay $gap={8} style={{ bottom: bottom + offset + 8 }}>
                <WriteErrorToast />
                <NoticeToast />
            </Overlay>
        </SetNoticeOffsetContext>
    );
}

import { useFocusEffect } from '@react-navigation/native';
import { createContext, useCallback, useContext, useState, type PropsWithChildren } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { PAGE_MARGIN } from '@/theme';
import { Column } from '../Layout';
import { NoticeToast, WriteErrorToast } from './Toasts';

/** Applies `offset`, and returns a function that withdraws it. */
type RequestOffset = (offset: number) => () => void;

const RequestOffsetContext = createContext<RequestOffset | null>(null);

const NOTICE_GAP = 8;

const Overlay = styled.KeyboardAvoidingView`
    position: absolute;
    left: ${PAGE_MARGIN}px;
    right: ${PAGE_MARGIN}px;
`;

/** While the calling screen has focus, keeps notices `offset` points above the bottom safe area. */
export function useNoticeOffset(offset: number): void {
    const requestOffset = useContext(RequestOffsetContext);
    useFocusEffect(useCallback(() => requestOffset?.(offset), [offset, requestOffset]));
}

/** Shows the store's notice, and any failure to save, above every screen, sheet and the keyboard. */
export function NoticeProvider({ children }: PropsWithChildren) {
    const { bottom } = useSafeAreaInsets();
    const [activeRequest, setActiveRequest] = useState<{ offset: number } | null>(null);

    const requestOffset = useCallback<RequestOffset>((offset) => {
        const request = { offset };
        setActiveRequest(request);
        // The screen that loses focus can withdraw after the next screen has made its request.
        return () => setActiveRequest((current) => (current === request ? null : current));
    }, []);

    return (
        <RequestOffsetContext value={requestOffset}>
            {children}
            <Overlay
                behavior="position"
                keyboardVerticalOffset={NOTICE_GAP}
                style={{ bottom: bottom + (activeRequest?.offset ?? 0) + NOTICE_GAP }}
            >
                <Column $gap={NOTICE_GAP}>
                    <WriteErrorToast />
                    <NoticeToast />
                </Column>
            </Overlay>
        </RequestOffsetContext>
    );
}

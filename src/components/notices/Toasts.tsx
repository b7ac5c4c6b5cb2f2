import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type PropsWithChildren } from 'react';
import styled, { ThemeProvider } from 'styled-components/native';
import { t } from '@/i18n';
import { undoNoticedChange } from '@/store/history/thunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { noticeDismissed, selectNotice } from '@/store/notice/slice';
import { darkTheme, floatingShadow, radii } from '@/theme';
import { useAnnouncement } from '../accessibility/useAnnouncement';
import { IconButton } from '../buttons/IconButton';
import { TextButton } from '../buttons/TextButton';
import { Row } from '../Layout';
import { BodyText, COMPACT_FONT_SCALE } from '../Typography';

const NOTICE_DURATION_MS = 5000;

const Container = styled(Row)`
    min-height: 46px;
    padding: 0 4px 0 16px;
    border-radius: ${radii.card}px;
    border: 1px solid ${({ theme }) => theme.colors.control};
    background-color: ${({ theme }) => theme.colors.elevatedBackground};
`;

const Message = styled(BodyText)`
    flex: 1;
    margin: 8px 4px 8px 0;
    font-size: 14px;
`;

/** Dark in both themes, so that it stands out from the page. */
function Toast({ message, children }: PropsWithChildren<{ message: string }>) {
    useAnnouncement(message);

    return (
        <ThemeProvider theme={darkTheme}>
            <Container style={floatingShadow}>
                <Message numberOfLines={5} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                    {message}
                </Message>
                {children}
            </Container>
        </ThemeProvider>
    );
}

export function NoticeToast() {
    const dispatch = useAppDispatch();
    const notice = useAppSelector(selectNotice);

    useEffect(() => {
        if (!notice) {
            return;
        }
        const timer = setTimeout(() => dispatch(noticeDismissed()), NOTICE_DURATION_MS);
        return () => clearTimeout(timer);
    }, [notice, dispatch]);

    return (
        notice && (
            <Toast message={notice.message}>
                {notice.undoEntryId !== undefined && (
                    <TextButton title={t('common.undo')} onPress={() => dispatch(undoNoticedChange())} />
                )}
            </Toast>
        )
    );
}

/** Has no timeout, so its button is the way to reach the controls beneath it. */
function PersistentToast({ message }: { message: string }) {
    const [isDismissed, setIsDismissed] = useState(false);
    return (
        !isDismissed && (
            <Toast message={message}>
                <IconButton
                    icon={X}
                    size={20}
                    label={t('common.dismiss')}
                    onPress={() => setIsDismissed(true)}
                />
            </Toast>
        )
    );
}

export function WriteErrorToast() {
    const hasWriteError = useAppSelector((state) => state.storage.hasWriteError);
    return hasWriteError && <PersistentToast message={t('app.storage.writeFailed')} />;
}

import Clipboard from '@react-native-clipboard/clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import { useRef, useState, type PropsWithChildren } from 'react';
import type { View } from 'react-native';
import { Button } from '@/components/buttons/Button';
import { BottomBar } from '@/components/screen/BottomBar';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { t } from '@/i18n';
import { useAppDispatch } from '@/store/hooks';
import { noticeShown } from '@/store/notice/slice';
import { formatShareMessage } from '@/store/outgoingShare/formatShare';
import { needsShareFile, type ShareDraft } from '@/store/outgoingShare/shareDraft';
import { sendShare } from '@/store/outgoingShare/thunks';
import { DraftContents } from './DraftContents';
import { ShareCard } from './ShareCard';

interface DraftPreviewProps {
    draft: ShareDraft;
    /** The options have changed and the next draft is not ready, so this one must not be sent. */
    isStale: boolean;
}

/** Shows `children`, then all that `draft` sends, above the buttons that send it. */
export function DraftPreview({ draft, isStale, children }: PropsWithChildren<DraftPreviewProps>) {
    const dispatch = useAppDispatch();
    const cardRef = useRef<View>(null);
    const [isSending, setIsSending] = useState(false);

    async function sendDraft() {
        if (cardRef.current) {
            setIsSending(true);
            await dispatch(sendShare(draft, cardRef.current));
            setIsSending(false);
        }
    }

    function copyMessage() {
        Clipboard.setString(formatShareMessage(draft));
        const noticeKey = needsShareFile(draft) ? 'sharing.send.copiedPart' : 'sharing.send.copied';
        dispatch(noticeShown(t(noticeKey, { count: draft.linkItemCount, total: draft.items.length })));
    }

    return (
        <>
            <ScrollContent>
                {children}
                <ShareCard ref={cardRef} draft={draft} />
                <DraftContents draft={draft} />
            </ScrollContent>
            <BottomBar>
                <Button
                    fillsRow
                    variant="primary"
                    icon={Share}
                    title={t('sharing.send.share')}
                    isBusy={isSending || isStale}
                    onPress={sendDraft}
                />
                <Button
                    fillsRow
                    icon={Copy}
                    title={t('sharing.send.copy')}
                    disabled={isStale}
                    onPress={copyMessage}
                />
            </BottomBar>
        </>
    );
}

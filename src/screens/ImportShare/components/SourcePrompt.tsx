import Clipboard from '@react-native-clipboard/clipboard';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Inbox from 'lucide-react-native/icons/inbox';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Button } from '@/components/buttons/Button';
import { EmptyState } from '@/components/status/EmptyState';
import { t } from '@/i18n';
import { useAppDispatch } from '@/store/hooks';
import { shareReceived, type ShareFailure } from '@/store/incomingShare/slice';
import { pickShareFile } from '@/store/incomingShare/thunks';

/** Asks for a message or a file, and says why the last one could not be opened. */
export function SourcePrompt({ failure }: { failure?: ShareFailure }) {
    const dispatch = useAppDispatch();
    const textKey = failure ? (`sharing.failure.${failure}` as const) : 'sharing.import.intro';

    async function pasteMessage() {
        // The system can deny access to the clipboard, which leaves nothing to paste.
        const text = await Clipboard.getString().catch(() => '');
        dispatch(shareReceived({ text }));
    }

    return (
        <EmptyState
            icon={failure ? TriangleAlert : Inbox}
            title={t(`${textKey}.title`)}
            message={t(`${textKey}.message`)}
        >
            <Button
                variant="primary"
                icon={ClipboardPaste}
                title={t('sharing.import.paste')}
                onPress={pasteMessage}
            />
            <Button
                icon={FolderOpen}
                title={t('sharing.import.chooseFile')}
                onPress={() => dispatch(pickShareFile())}
            />
        </EmptyState>
    );
}

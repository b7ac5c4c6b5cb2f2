import { useState } from 'react';
import { t } from '@/i18n';
import { TextField } from '../form/TextField';
import { Sheet } from './Sheet';
import { SheetButtons } from './SheetButtons';
import { useCloseSheet } from './SheetProvider';

interface PromptSheetProps {
    title: string;
    fieldLabel: string;
    initialText?: string;
    maxLength: number;
    confirmTitle?: string;
    /** Receives trimmed, non-empty text. */
    onSubmit: (text: string) => void;
}

/** Asks for one line of text, such as a name. */
export function PromptSheet({
    title,
    fieldLabel,
    initialText = '',
    maxLength,
    confirmTitle = t('common.save'),
    onSubmit,
}: PromptSheetProps) {
    const closeSheet = useCloseSheet();
    const [text, setText] = useState(initialText);
    const trimmedText = text.trim();

    function submitText() {
        if (trimmedText !== '') {
            closeSheet();
            onSubmit(trimmedText);
        }
    }

    return (
        <Sheet title={title}>
            <TextField
                label={fieldLabel}
                value={text}
                onChangeText={setText}
                onSubmitEditing={submitText}
                maxLength={maxLength}
                enterKeyHint="done"
                autoFocus
                selectTextOnFocus
            />
            <SheetButtons title={confirmTitle} disabled={trimmedText === ''} onPress={submitText} />
        </Sheet>
    );
}

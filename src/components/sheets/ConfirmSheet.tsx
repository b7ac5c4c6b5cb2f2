import { Sheet } from './Sheet';
import { SheetButtons } from './SheetButtons';
import { useCloseSheet } from './SheetProvider';

interface ConfirmSheetProps {
    title: string;
    message: string;
    confirmTitle: string;
    cancelTitle?: string;
    variant?: 'danger' | 'primary';
    onConfirm: () => void;
}

export function ConfirmSheet({
    title,
    message,
    confirmTitle,
    cancelTitle,
    variant = 'danger',
    onConfirm,
}: ConfirmSheetProps) {
    const closeSheet = useCloseSheet();

    function handleConfirm() {
        closeSheet();
        onConfirm();
    }

    return (
        <Sheet title={title} message={message}>
            <SheetButtons
                title={confirmTitle}
                cancelTitle={cancelTitle}
                variant={variant}
                onPress={handleConfirm}
            />
        </Sheet>
    );
}

import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { t } from '@/i18n';
import { ConfirmSheet } from '../sheets/ConfirmSheet';
import { useOpenSheet } from '../sheets/SheetProvider';

/** Asks before the screen closes with unsaved edits. Returns a function that closes it without asking. */
export function useDiscardConfirmation(hasUnsavedEdits: boolean): () => void {
    const navigation = useNavigation();
    const openSheet = useOpenSheet();
    const isCloseAllowed = useRef(false);

    usePreventRemove(hasUnsavedEdits, ({ data }) => {
        const closeScreen = () => navigation.dispatch(data.action);
        if (isCloseAllowed.current) {
            closeScreen();
            return;
        }
        openSheet(
            <ConfirmSheet
                title={t('common.discard.title')}
                message={t('common.discard.message')}
                confirmTitle={t('common.discard.confirm')}
                cancelTitle={t('common.discard.cancel')}
                onConfirm={closeScreen}
            />,
        );
    });

    return () => {
        isCloseAllowed.current = true;
        navigation.goBack();
    };
}

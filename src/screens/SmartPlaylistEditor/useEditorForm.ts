import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useDiscardConfirmation } from '@/components/screen/useDiscardConfirmation';
import { applyDraft, createCriteriaDraft, type CriteriaDraft } from '@/domain/smartPlaylists/draft';
import { createSmartPlaylist, type SmartPlaylist } from '@/domain/smartPlaylists/smartPlaylist';
import { TEMPLATES } from '@/domain/smartPlaylists/templates';
import { t } from '@/i18n';
import { useAppDispatch, useAppStore } from '@/store/hooks';
import { noticeShown } from '@/store/notice/slice';
import { smartPlaylistStored } from '@/store/smartPlaylists/slice';
import type { RootState } from '@/store/types';
import type { RootStackParams } from '../routes';

type SmartPlaylistEditorParams = RootStackParams['SmartPlaylistEditor'];

function getInitialPlaylist(
    state: RootState,
    { smartPlaylistId, templateName }: SmartPlaylistEditorParams,
): SmartPlaylist {
    if (templateName) {
        return createSmartPlaylist(t(`playlists.templates.${templateName}`), TEMPLATES[templateName]);
    }
    return state.smartPlaylists[smartPlaylistId ?? ''] ?? createSmartPlaylist('', TEMPLATES.topRated);
}

export function useEditorForm(params: SmartPlaylistEditorParams) {
    const dispatch = useAppDispatch();
    const store = useAppStore();
    const [initialPlaylist] = useState(() => getInitialPlaylist(store.getState(), params));
    const [initialDraft] = useState(() => createCriteriaDraft(initialPlaylist));
    const [name, setName] = useState(initialPlaylist.name);
    const [draft, setDraft] = useState(initialDraft);
    const [wasSaveRefused, setWasSaveRefused] = useState(false);
    const hasEdits = name !== initialPlaylist.name || JSON.stringify(draft) !== JSON.stringify(initialDraft);
    const closeEditor = useDiscardConfirmation(hasEdits);

    function changeDraft(changes: Partial<CriteriaDraft>) {
        setDraft((current) => ({ ...current, ...changes }));
    }

    function savePlaylist() {
        const playlist = applyDraft(initialPlaylist, name, draft);
        if (playlist) {
            dispatch(smartPlaylistStored(playlist));
            closeEditor();
        } else {
            // The keyboard would cover the notice.
            Keyboard.dismiss();
            setWasSaveRefused(true);
            dispatch(noticeShown(t('playlists.editor.errors.summary')));
        }
    }

    return { name, setName, draft, changeDraft, wasSaveRefused, savePlaylist };
}

import Check from 'lucide-react-native/icons/check';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { useState } from 'react';
import { Button } from '@/components/buttons/Button';
import { Icon } from '@/components/Icon';
import { Fill } from '@/components/Layout';
import { COMPACT_FONT_SCALE, Label } from '@/components/Typography';
import type { DecodedShare } from '@/domain/sharing/share';
import { t } from '@/i18n';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectSharedListHeader } from '@/store/sharedLists/selectors';
import { saveSharedList } from '@/store/sharedLists/thunks';
import { useRootNavigation } from '../../routes';

/** Saves `share` as a list. Once it is saved, now or earlier, opens that list. */
export function SaveButton({ share }: { share: DecodedShare }) {
    const dispatch = useAppDispatch();
    const navigation = useRootNavigation();
    const isSaved = useAppSelector((state) => selectSharedListHeader(state, share.id) !== undefined);
    const [isSaving, setIsSaving] = useState(false);

    async function saveList() {
        setIsSaving(true);
        await dispatch(saveSharedList({ ...share, receivedAt: Date.now() }));
        setIsSaving(false);
    }

    function openList() {
        navigation.popTo('Library', {
            screen: 'Playlists',
            params: { screen: 'Playlist', params: { kind: 'shared', id: share.id }, initial: false },
        });
    }

    if (isSaved) {
        return (
            <>
                <Icon icon={Check} size={20} color="accent" strokeWidth={2.2} />
                <Fill accessible aria-live="polite">
                    <Label maxFontSizeMultiplier={COMPACT_FONT_SCALE}>{t('sharing.import.saved')}</Label>
                </Fill>
                <Button fillsRow variant="primary" title={t('sharing.import.open')} onPress={openList} />
            </>
        );
    }
    return (
        <Button
            fillsRow
            variant="primary"
            icon={ListPlus}
            title={t('sharing.import.save')}
            isBusy={isSaving}
            onPress={saveList}
        />
    );
}

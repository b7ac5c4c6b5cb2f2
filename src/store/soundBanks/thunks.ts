import { isImportedBank, type ImportedSoundBank, type SoundBank } from '@/domain/midi/soundBank';
import { t } from '@/i18n';
import { noticeShown } from '../notice/slice';
import type { AppThunk } from '../types';
import { selectCurrentBank, selectImportedBanks, soundBankRemoved } from './slice';

function removeBankWithNotice(bank: ImportedSoundBank, cause: 'deleted' | 'missing'): AppThunk {
    return (dispatch, getState) => {
        // Two renders can find the same file missing.
        if (!selectImportedBanks(getState()).some(({ id }) => id === bank.id)) {
            return;
        }
        const usage = selectCurrentBank(getState()).id === bank.id ? 'selected' : 'unselected';
        dispatch(soundBankRemoved(bank.id));
        dispatch(noticeShown(t(`midi.${cause}.${usage}`, { name: bank.name })));
    };
}

export function deleteSoundBank(bank: ImportedSoundBank): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { fileSystem, logger }) => {
        try {
            await fileSystem.deleteFile(bank.fileUri);
            dispatch(removeBankWithNotice(bank, 'deleted'));
        } catch (error) {
            logger.warn(`Deleting sound bank ${bank.id} failed`, error);
            dispatch(noticeShown(t('midi.deleteFailed', { name: bank.name })));
        }
    };
}

/** Removes `bank` with a notice if its file is gone, and resolves with whether it was. */
export function removeBankIfMissing(bank: SoundBank): AppThunk<Promise<boolean>> {
    return async (dispatch, _getState, { fileSystem }) => {
        if (!isImportedBank(bank) || (await fileSystem.hasFile(bank.fileUri))) {
            return false;
        }
        dispatch(removeBankWithNotice(bank, 'missing'));
        return true;
    };
}

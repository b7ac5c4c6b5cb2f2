import { getBaseName } from '@/domain/files/fileNames';
import { getImportRefusal, type ImportRefusal } from '@/domain/files/importRefusal';
import type { ImportedSoundBank } from '@/domain/midi/soundBank';
import { t } from '@/i18n';
import type { ExternalFile } from '@/services/fileSystem/FileSystem';
import { withTemporaryPath } from '@/services/fileSystem/temporaryFiles';
import type { BankRefusal } from '@/services/midiRenderer/MidiRenderer';
import { copyWithinLimits } from '../externalFiles/copyWithinLimits';
import { pickFiles, releaseExternalFile } from '../externalFiles/thunks';
import { noticeShown } from '../notice/slice';
import {
    bankImportEnded,
    bankImportFailuresDismissed,
    bankImportStarted,
    selectImportingBankFile,
    type BankImportFailure,
} from '../soundBankActivity/slice';
import type { AppThunk } from '../types';
import { selectImportedBanks, soundBankAdded, soundBankRemoved, soundBankSelected } from './slice';

const BANK_DIRECTORY = 'banks';

const LIMIT_REASONS: Partial<Record<ImportRefusal, BankImportFailure['reason']>> = {
    audioTooLarge: 'tooLarge',
    diskFull: 'noSpace',
};

/** The entry is stored before the file is moved, so that a kill never leaves a large file without an entry. */
function storeBank(bank: ImportedSoundBank, temporaryPath: string): AppThunk<Promise<void>> {
    return async (dispatch, getState, { fileSystem, persistence }) => {
        const knownBank = selectImportedBanks(getState()).find(({ id }) => id === bank.id);
        try {
            if (!knownBank) {
                dispatch(soundBankAdded(bank));
                await persistence.flush();
            }
            if (!(await fileSystem.hasFile(bank.fileUri))) {
                await fileSystem.moveFile(temporaryPath, bank.fileUri);
            }
        } catch (error) {
            if (!knownBank) {
                dispatch(soundBankRemoved(bank.id));
            }
            throw error;
        }
        dispatch(soundBankSelected(bank.id));
        dispatch(
            noticeShown(
                t(knownBank ? 'midi.alreadyImported' : 'midi.imported', { name: (knownBank ?? bank).name }),
            ),
        );
    };
}

function importBankFile(file: ExternalFile): AppThunk<Promise<BankRefusal | null>> {
    return (dispatch, getState, { fileSystem, midiRenderer }) =>
        withTemporaryPath(fileSystem, async (path) => {
            await copyWithinLimits(fileSystem, file, path);
            const inspection = await midiRenderer.inspectSoundBank(path);
            if ('refusal' in inspection) {
                return inspection.refusal;
            }
            const id = await fileSystem.hashFile(path);
            const bank = {
                id,
                name: getBaseName(file.name),
                fileUri: `${BANK_DIRECTORY}/${id}.sf2`,
                byteCount: (await fileSystem.openFile(path)).size,
                presetCount: inspection.presetCount,
            };
            if (selectImportingBankFile(getState()) === file) {
                await dispatch(storeBank(bank, path));
            }
            return null;
        });
}

/** Shows the import of `file` and any failure. Resolves with whether the user cancelled it. */
function runBankImport(file: ExternalFile): AppThunk<Promise<boolean>> {
    return async (dispatch, getState, { logger }) => {
        dispatch(bankImportStarted(file));
        const reason = await dispatch(importBankFile(file)).catch((error): BankImportFailure['reason'] => {
            logger.warn('Importing a sound bank failed', error);
            return LIMIT_REASONS[getImportRefusal(error)] ?? 'unreadable';
        });
        const isCancelled = selectImportingBankFile(getState()) !== file;
        if (!isCancelled) {
            dispatch(bankImportEnded(reason && { fileName: file.name, reason }));
        }
        return isCancelled;
    };
}

/** Lets the user pick banks, and imports them in order. The last one that is accepted becomes selected. */
export function importSoundBank(): AppThunk<Promise<void>> {
    return async (dispatch) => {
        const files = await dispatch(pickFiles({ allowsMultiple: true }));
        dispatch(bankImportFailuresDismissed());
        let isCancelled = false;
        for (const file of files) {
            if (!isCancelled) {
                isCancelled = await dispatch(runBankImport(file));
            }
            await dispatch(releaseExternalFile(file));
        }
    };
}

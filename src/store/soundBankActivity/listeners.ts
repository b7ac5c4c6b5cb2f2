import { createPreviewPhrase, PREVIEW_PHRASE_DURATION_MS } from '@/domain/midi/createPreviewPhrase';
import type { SoundBank } from '@/domain/midi/soundBank';
import { t } from '@/i18n';
import { withTemporaryPath } from '@/services/fileSystem/temporaryFiles';
import type { Player, PlayerItem } from '@/services/player/Player';
import { matchStateChange } from '../matchStateChange';
import { loadRenderedAudio } from '../midiRenders/renderCache';
import { noticeShown } from '../notice/slice';
import { playingChanged } from '../playback/slice';
import { removeBankIfMissing } from '../soundBanks/thunks';
import type { AppThunk, StartListening } from '../types';
import { selectBankPreview } from './slice';
import { stopBankPreview } from './thunks';

function createPreviewItem(bank: SoundBank, url: string): PlayerItem {
    return {
        trackId: `preview:${bank.id}`,
        queueIndex: 0,
        url,
        catalogId: null,
        title: bank.name,
        artist: t('midi.previewArtist'),
        album: null,
        artworkUrl: null,
        durationMs: PREVIEW_PHRASE_DURATION_MS,
    };
}

function waitForItemEnd(player: Player, signal: AbortSignal): Promise<void> {
    return new Promise((resolve, reject) => {
        const unsubscribe = player.subscribe((event) => {
            if (event.type === 'ended') {
                resolve();
            } else if (event.type === 'failed') {
                reject(new Error(event.message));
            }
        });
        // A listener's signal also aborts when its effect completes.
        signal.addEventListener('abort', unsubscribe);
    });
}

function playPreview(bank: SoundBank, signal: AbortSignal): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { fileSystem, player }) => {
        if (await dispatch(removeBankIfMissing(bank))) {
            return;
        }
        const audioPath = await withTemporaryPath(fileSystem, async (midiPath) => {
            await fileSystem.writeFile(midiPath, createPreviewPhrase());
            return dispatch(
                loadRenderedAudio({ midiPath, durationMs: PREVIEW_PHRASE_DURATION_MS, bank, signal }),
            );
        });
        if (!signal.aborted) {
            const item = createPreviewItem(bank, fileSystem.getUrl(audioPath));
            await player.startItem(item, 0);
        }
        if (!signal.aborted) {
            await waitForItemEnd(player, signal);
        }
    };
}

export function addBankPreviewListeners(startListening: StartListening): void {
    startListening({
        predicate: matchStateChange(selectBankPreview),
        effect: async (_action, { cancelActiveListeners, dispatch, getState, extra, pause, signal }) => {
            cancelActiveListeners();
            const bank = selectBankPreview(getState())?.bank;
            if (!bank) {
                return;
            }
            await pause(dispatch(playPreview(bank, signal))).catch((error) => {
                if (!signal.aborted) {
                    extra.logger.warn(`The preview of sound bank ${bank.id} failed`, error);
                    dispatch(noticeShown(t('midi.previewFailed', { name: bank.name })));
                }
            });
            if (!signal.aborted) {
                dispatch(stopBankPreview());
            }
        },
    });

    // A pause from the lock screen or the sleep timer.
    startListening({
        actionCreator: playingChanged,
        effect: (_action, { dispatch }) => dispatch(stopBankPreview({ mayResume: false })),
    });
}

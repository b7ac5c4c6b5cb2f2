import type { EventSubscription } from 'react-native';
import { createEmitter } from '@/domain/async/createEmitter';
import type { CatalogPlayerStatus, Spec as NativeCatalogPlayer } from '@/specs/NativeCatalogPlayer';

const POLL_INTERVAL_MS = 250;

/** A fake of the MusicKit module, driven by timers. Its catalog has the songs of `durationsById`. */
export function createFakeNativeCatalogPlayer(durationsById: Record<string, number>) {
    const statuses = createEmitter<CatalogPlayerStatus>();
    const state = {
        entries: [] as { catalogId: string; entryKey: number }[],
        entryIndex: 0,
        positionMs: 0,
        isPlaying: false,
    };
    let timer: ReturnType<typeof setInterval> | undefined;

    async function updateState(changes: Partial<typeof state>): Promise<void> {
        Object.assign(state, changes);
    }

    /** At the end of its queue, MusicKit pauses at the start of the first entry. */
    function advancePosition(): void {
        state.positionMs += POLL_INTERVAL_MS;
        if (state.positionMs >= (durationsById[state.entries[state.entryIndex]?.catalogId ?? ''] ?? 0)) {
            const entryIndex = (state.entryIndex + 1) % state.entries.length;
            updateState({ entryIndex, positionMs: 0, isPlaying: entryIndex > 0 });
        }
    }

    function pollStatus(): void {
        if (state.isPlaying) {
            advancePosition();
        }
        const { entries, entryIndex, isPlaying, positionMs } = state;
        statuses.emit({ entryKey: entries[entryIndex]?.entryKey ?? -1, isPlaying, positionMs });
    }

    const nativePlayer: NativeCatalogPlayer = {
        canPlayCatalog: async () => true,
        async startSong(catalogId, entryKey, positionMs) {
            await nativePlayer.stop();
            if (!(catalogId in durationsById)) {
                throw new Error(`The catalog has no song with catalogId ${catalogId}`);
            }
            timer = setInterval(pollStatus, POLL_INTERVAL_MS);
            await updateState({ entries: [{ catalogId, entryKey }], positionMs, isPlaying: true });
        },
        async setUpcomingSongs(currentEntryKey, catalogIds, firstEntryKey) {
            const currentEntry = state.entries[state.entryIndex];
            const missingIndex = catalogIds.findIndex((catalogId) => !(catalogId in durationsById));
            const upcomingEntries = catalogIds
                .slice(0, missingIndex === -1 ? undefined : missingIndex)
                .map((catalogId, index) => ({ catalogId, entryKey: firstEntryKey + index }));
            if (currentEntry?.entryKey === currentEntryKey) {
                await updateState({ entries: [currentEntry, ...upcomingEntries], entryIndex: 0 });
            }
        },
        play: () => updateState({ isPlaying: true }),
        pause: () => updateState({ isPlaying: false }),
        seekTo: (positionMs) => updateState({ positionMs }),
        stop() {
            clearInterval(timer);
            return updateState({ entries: [], entryIndex: 0, positionMs: 0, isPlaying: false });
        },
        onStatus: (listener) => ({ remove: statuses.subscribe(listener) }) as EventSubscription,
    };
    return { ...nativePlayer, state };
}

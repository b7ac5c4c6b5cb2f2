import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import type { ShardedMap } from '@/domain/collections/shardedMap';
import { createId } from '@/domain/ids/createId';
import type { Rating, RatingValues } from '@/domain/ratings/rating';
import type { SyncCursor } from '@/domain/sync/syncCursor';
import { hashText } from '@/domain/text/hashText';
import { readOptionalFile, writeFileAtomically } from './textFiles';

const STATE_VERSION = 1;

/** What one library remembers between runs. Each library is a device of its own. */
export interface DesktopState {
    version: number;
    deviceId: string;
    /** The location that `cursor` describes. */
    locationId: string | null;
    cursor: SyncCursor;
    ratings: ShardedMap<Rating>;
    /** The library's values when they were last read or written, by `DesktopTrack.id`. */
    lastLibraryValues: Record<string, RatingValues>;
}

/** `audioDirectory` is `null` for the Music app. */
export function getStatePath(stateDirectory: string, audioDirectory: string | null): string {
    return path.join(
        stateDirectory,
        audioDirectory === null ? 'music.json' : `files-${hashText(audioDirectory)}.json`,
    );
}

function parseState(text: string): Partial<DesktopState> | null {
    try {
        return JSON.parse(text);
    } catch {
        return null;
    }
}

export async function readState(statePath: string): Promise<DesktopState> {
    const text = await readOptionalFile(statePath);
    if (text === null) {
        return {
            version: STATE_VERSION,
            deviceId: createId(),
            locationId: null,
            cursor: [],
            ratings: {},
            lastLibraryValues: {},
        };
    }
    const state = parseState(text);
    if (state?.version !== STATE_VERSION) {
        throw new Error(
            `${statePath} is damaged or from a newer version. Delete it to start again; no rating is lost.`,
        );
    }
    return state as DesktopState;
}

export async function writeState(statePath: string, state: DesktopState): Promise<void> {
    await mkdir(path.dirname(statePath), { recursive: true, mode: 0o700 });
    await writeFileAtomically(statePath, JSON.stringify(state));
}

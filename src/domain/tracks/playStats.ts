export interface PlayStats {
    playCount: number;
    lastPlayedAt: number | null;
}

export const NEVER_PLAYED: PlayStats = { playCount: 0, lastPlayedAt: null };

const MAX_PLAY_THRESHOLD_MS = 4 * 60_000;

/** A play counts after half the duration or 4 minutes, whichever comes first. */
export function getPlayThresholdMs(durationMs: number): number {
    return Math.min(durationMs / 2, MAX_PLAY_THRESHOLD_MS);
}

export function addPlayStats(left: PlayStats, right: PlayStats): PlayStats {
    return {
        playCount: left.playCount + right.playCount,
        lastPlayedAt: Math.max(left.lastPlayedAt ?? 0, right.lastPlayedAt ?? 0) || null,
    };
}

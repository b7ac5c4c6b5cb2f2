export const AUTOPLAY_MODES = ['off', 'resume', 'shuffleAll'] as const;
export const APPEARANCES = ['system', 'light', 'dark'] as const;
export const RATING_SOURCES = ['library', 'starling'] as const;

export type Autoplay = (typeof AUTOPLAY_MODES)[number];
export type Appearance = (typeof APPEARANCES)[number];
export type RatingSource = (typeof RATING_SOURCES)[number];

/** The user's choices, which a backup carries to another phone. */
export interface Preferences {
    autoplay: Autoplay;
    appearance: Appearance;
    ratingSource: RatingSource;
    writeToLibrary: boolean;
    findLyricsAutomatically: boolean;
}

export interface Settings extends Preferences {
    syncEnabled: boolean;
    /** Identifies this installation in the conflict rule. Assigned when storage first opens. */
    deviceId: string;
}

export const DEFAULT_PREFERENCES: Preferences = {
    autoplay: 'off',
    appearance: 'system',
    ratingSource: 'library',
    writeToLibrary: false,
    findLyricsAutomatically: false,
};

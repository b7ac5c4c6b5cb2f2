import { MINI_PLAYER_HEIGHT } from '../player/MiniPlayer';

export const LIST_END_PADDING = 16;

/** The props that every `FlashList` of rows has. */
export const LIST_PROPS = {
    keyboardDismissMode: 'on-drag',
    keyboardShouldPersistTaps: 'handled',
    // By default FlashList follows its first visible row through a sort, and hides rows inserted above it.
    maintainVisibleContentPosition: { disabled: true },
} as const;

/** `LIST_PROPS` for a list in a library tab, whose last row must scroll clear of the mini player. */
export const TAB_LIST_PROPS = {
    ...LIST_PROPS,
    contentContainerStyle: { paddingBottom: MINI_PLAYER_HEIGHT + LIST_END_PADDING },
    scrollIndicatorInsets: { bottom: MINI_PLAYER_HEIGHT },
} as const;

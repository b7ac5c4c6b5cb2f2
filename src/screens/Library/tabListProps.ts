import { MINI_PLAYER_HEIGHT } from '@/components/player/MiniPlayer';

/** The space between the mini player and the tab bar. */
export const MINI_PLAYER_GAP = 4;

/** The height at the bottom of a tab that the floating mini player covers. */
export const MINI_PLAYER_INSET = MINI_PLAYER_HEIGHT + MINI_PLAYER_GAP;

/** Props for any list in a tab: its last row scrolls clear of the mini player, and dragging hides the keyboard. */
export const TAB_LIST_PROPS = {
    contentContainerStyle: { paddingBottom: MINI_PLAYER_INSET + 16 },
    scrollIndicatorInsets: { bottom: MINI_PLAYER_INSET },
    keyboardDismissMode: 'on-drag',
    keyboardShouldPersistTaps: 'handled',
} as const;

/** By default FlashList follows its first visible row to wherever another sort or filter puts it. */
export const FIXED_SCROLL_OFFSET = { disabled: true };

import { MINI_PLAYER_HEIGHT } from '@/components/player/MiniPlayer';

/** Props for any list in a tab: its last row scrolls clear of the mini player, and dragging hides the keyboard. */
export const TAB_LIST_PROPS = {
    contentContainerStyle: { paddingBottom: MINI_PLAYER_HEIGHT + 16 },
    scrollIndicatorInsets: { bottom: MINI_PLAYER_HEIGHT },
    keyboardDismissMode: 'on-drag',
    keyboardShouldPersistTaps: 'handled',
} as const;

/** By default FlashList follows its first visible row to wherever another sort or filter puts it. */
export const FIXED_SCROLL_OFFSET = { disabled: true };

import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LIST_END_PADDING, LIST_PROPS } from './listProps';

/** A list that extends to the bottom edge of the screen. Its last row scrolls clear of the bottom inset. */
export function SafeAreaList<Item>(props: FlashListProps<Item>) {
    const paddingBottom = useSafeAreaInsets().bottom + LIST_END_PADDING;
    return <FlashList {...LIST_PROPS} contentContainerStyle={{ paddingBottom }} {...props} />;
}

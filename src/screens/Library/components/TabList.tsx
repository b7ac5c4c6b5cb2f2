import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState } from 'react';
import { Fill } from '@/components/Layout';
import { TAB_LIST_PROPS } from '@/components/lists/listProps';
import { findSectionStart, type Titled } from '@/domain/browse/titleOrder';
import { AlphabetIndex } from './AlphabetIndex';

export interface TabListProps<Item> extends FlashListProps<Item> {
    data: readonly Item[];
    /** Offers the A–Z index. `data` must then be in the order of `compareTitles`. */
    isAlphabetical?: boolean;
    /** The list returns to its top when this changes. */
    listKey?: string;
}

const INDEX_GUTTER = 8;
const MIN_INDEXED_ITEM_COUNT = 8;

/**
 * FlashList lays out all of its data before it has measured a row, from a guessed height. Giving it the rest
 * only after the first rows makes the first paint quick, and a distant `scrollToIndex` exact.
 */
const INITIAL_ITEM_COUNT = 50;

/** Returns the width that a list gives up for the A–Z index, which is 0 if it has none. */
export function getIndexGutter(itemCount: number, isAlphabetical: boolean): number {
    return isAlphabetical && itemCount >= MIN_INDEXED_ITEM_COUNT ? INDEX_GUTTER : 0;
}

/** A list of songs, albums or artists. */
export function TabList<Item extends Titled>({
    data,
    isAlphabetical = false,
    listKey,
    ...listProps
}: TabListProps<Item>) {
    const listRef = useRef<FlashListRef<Item>>(null);
    const indexGutter = getIndexGutter(data.length, isAlphabetical);
    const hasIndex = indexGutter > 0;
    const [isMeasured, setIsMeasured] = useState(false);
    const listedItems = useMemo(
        () => (isMeasured ? data : data.slice(0, INITIAL_ITEM_COUNT)),
        [data, isMeasured],
    );
    useScrollToTop(listRef);

    useEffect(() => {
        listRef.current?.scrollToTop({ animated: false });
    }, [listKey]);

    function scrollToSection(label: string) {
        listRef.current?.scrollToIndex({ index: findSectionStart(data, label), animated: false });
    }

    return (
        <Fill>
            <Fill style={{ marginRight: indexGutter }}>
                <FlashList
                    ref={listRef}
                    {...TAB_LIST_PROPS}
                    showsVerticalScrollIndicator={!hasIndex}
                    data={listedItems}
                    onLoad={() => setIsMeasured(true)}
                    {...listProps}
                />
            </Fill>
            {hasIndex && isMeasured && <AlphabetIndex onSelect={scrollToSection} />}
        </Fill>
    );
}

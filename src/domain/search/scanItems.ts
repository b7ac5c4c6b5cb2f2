export interface Searchable {
    /** Folded text, computed once. */
    searchText: string;
}

/** The search texts of a list, one a line. */
interface JoinedText {
    text: string;
    /** For each item, the offset in `text` after its line. */
    endOffsets: number[];
}

const joinedTextCache = new WeakMap<readonly Searchable[], JoinedText>();

function joinSearchTexts(items: readonly Searchable[]): JoinedText {
    const lines = items.map((item) => item.searchText);
    let offset = 0;
    return { text: lines.join('\n'), endOffsets: lines.map((line) => (offset += line.length + 1)) };
}

/**
 * Returns the items that contain `word`, which must not be empty or have white space. On Hermes, searching
 * one joined string is many times faster than searching each item, so `items` is joined at its first scan.
 */
export function scanItems<Item extends Searchable>(items: readonly Item[], word: string): Item[] {
    const joinedText = joinedTextCache.get(items) ?? joinSearchTexts(items);
    joinedTextCache.set(items, joinedText);
    const { text, endOffsets } = joinedText;

    const matches: Item[] = [];
    let matchOffset = text.indexOf(word);
    for (let index = 0; matchOffset !== -1 && index < items.length; index++) {
        const endOffset = endOffsets[index] as number;
        if (matchOffset < endOffset) {
            matches.push(items[index] as Item);
            matchOffset = text.indexOf(word, endOffset);
        }
    }
    return matches;
}

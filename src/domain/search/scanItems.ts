import { processInChunks } from '../async/processInChunks';

export interface Searchable {
    /** Folded text, computed once. */
    searchText: string;
}

/** The search texts of consecutive items, one a line. */
interface JoinedText {
    text: string;
    /** For each item, the offset in `text` after its line. */
    endOffsets: number[];
}

const joinedTextCache = new WeakMap<readonly Searchable[], JoinedText[]>();

function joinSearchTexts(items: readonly Searchable[]): JoinedText {
    const lines = items.map((item) => item.searchText);
    let offset = 0;
    return { text: lines.join('\n'), endOffsets: lines.map((line) => (offset += line.length + 1)) };
}

/** Joins the texts of `items` in chunks, which spares the first keystroke that work. */
export async function prepareScan(items: readonly Searchable[]): Promise<void> {
    const joinedTexts: JoinedText[] = [];
    await processInChunks(items, (chunk) => joinedTexts.push(joinSearchTexts(chunk)));
    joinedTextCache.set(items, joinedTexts);
}

/**
 * Returns the items that contain `word`, which must not be empty or have white space. On Hermes, searching
 * joined texts is many times faster than searching each item, so `items` is joined by its first scan.
 */
export function scanItems<Item extends Searchable>(items: readonly Item[], word: string): Item[] {
    const joinedTexts = joinedTextCache.get(items) ?? [joinSearchTexts(items)];
    joinedTextCache.set(items, joinedTexts);

    const matches: Item[] = [];
    let firstIndex = 0;
    for (const { text, endOffsets } of joinedTexts) {
        let matchOffset = text.indexOf(word);
        for (let index = 0; matchOffset !== -1 && index < endOffsets.length; index++) {
            const endOffset = endOffsets[index] as number;
            if (matchOffset < endOffset) {
                matches.push(items[firstIndex + index] as Item);
                matchOffset = text.indexOf(word, endOffset);
            }
        }
        firstIndex += endOffsets.length;
    }
    return matches;
}

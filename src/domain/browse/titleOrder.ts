import { yieldToEventLoop } from '../async/processInChunks';
import { groupInChunks } from '../collections/groupInChunks';
import { findLowerBound } from '../collections/sorting';
import { compareText } from '../text/foldText';

/** A track, an album or an artist. */
export interface Titled {
    id: string;
    foldedTitle: string;
}

/** The sections of the A–Z index. `#` holds every title that starts with another character. */
export const SECTION_LABELS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ#'.split('');

const CHARACTER_AFTER_Z = '{';
const PREFIX_LENGTH = 3;
const ITEMS_PER_YIELD = 2000;

/** Orders by code unit, except that text starting with a digit or punctuation comes last. */
function compareLettersFirst(left: string, right: string): number {
    return Number(left < 'a') - Number(right < 'a') || compareText(left, right);
}

function compareWithinSection(left: Titled, right: Titled): number {
    if (left.foldedTitle === right.foldedTitle) {
        return compareText(left.id, right.id);
    }
    return left.foldedTitle < right.foldedTitle ? -1 : 1;
}

/** A total order: A to Z, then other scripts, then digits and punctuation. The id breaks a tie. */
export function compareTitles(left: Titled, right: Titled): number {
    return compareLettersFirst(left.foldedTitle, right.foldedTitle) || compareText(left.id, right.id);
}

/** Returns `items` in the order of `compareTitles`. It sorts each title prefix apart, so that it can yield. */
export async function sortByTitle<Item extends Titled>(items: readonly Item[]): Promise<Item[]> {
    const groups = await groupInChunks(items, (item) => item.foldedTitle.slice(0, PREFIX_LENGTH));
    const sortedItems: Item[] = [];
    let lengthAtLastYield = 0;
    for (const prefix of Array.from(groups.keys()).sort(compareLettersFirst)) {
        groups
            .get(prefix)
            ?.sort(compareWithinSection)
            .forEach((item) => sortedItems.push(item));
        if (sortedItems.length - lengthAtLastYield >= ITEMS_PER_YIELD) {
            lengthAtLastYield = sortedItems.length;
            await yieldToEventLoop();
        }
    }
    return sortedItems;
}

/** Returns the index at which the section `label` starts or, if it is empty, the nearest index after it. */
export function findSectionStart(sortedItems: readonly Titled[], label: string): number {
    const firstTitle = label === '#' ? CHARACTER_AFTER_Z : label.toLowerCase();
    const index = findLowerBound(
        sortedItems,
        (item) => compareLettersFirst(item.foldedTitle, firstTitle) < 0,
    );
    return Math.min(index, sortedItems.length - 1);
}

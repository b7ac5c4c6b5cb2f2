import Fuse from 'fuse.js';
import { foldText } from '../text/foldText';
import { scanItems, type Searchable } from './scanItems';

export interface SearchResult<Item> {
    items: readonly Item[];
    /** The query that found `items`, if the typed one had a typo. */
    correctedQuery: string | null;
}

/** White space and ASCII punctuation other than the apostrophe. */
const WORD_SEPARATORS = /[\s!-&(-/:-@[-`{-~]+/;

/** A shorter word is one edit away from too many others. */
const MIN_CORRECTED_LENGTH = 4;
const MAX_LENGTH_DIFFERENCE = 2;
const MAX_CANDIDATE_COUNT = 8;
const FUSE_OPTIONS = { threshold: 0.4, ignoreLocation: true, includeScore: true };

function splitIntoWords(text: string): string[] {
    return text.split(WORD_SEPARATORS).filter(Boolean);
}

function filterByWord<Item extends Searchable>(items: readonly Item[], word: string): Item[] {
    return items.filter((item) => item.searchText.includes(word));
}

/** Returns the items that contain every word of `query`, in any order, ignoring case and accents. */
export function filterByQuery<Item extends Searchable>(
    items: readonly Item[],
    query: string,
): readonly Item[] {
    // The longest word usually leaves the fewest items for the others to scan.
    const [longestWord, ...otherWords] = foldText(query)
        .split(/\s+/)
        .filter(Boolean)
        .sort((left, right) => right.length - left.length);
    return longestWord === undefined ? items : otherWords.reduce(filterByWord, scanItems(items, longestWord));
}

/** Lists the distinct words of `items`, which are the candidates for correcting a typo. */
export function listWords(items: readonly Searchable[]): string[] {
    const text = items.map((item) => item.searchText).join(' ');
    // Regular expressions are slow on Hermes, so this one sees each word only once.
    const distinctText = Array.from(new Set(text.split(' '))).join(' ');
    return Array.from(new Set(splitIntoWords(distinctText)));
}

/** Lists the variants of `word` in which two adjacent letters are swapped. */
function listTranspositions(word: string): string[] {
    return Array.from(
        { length: word.length - 1 },
        (_, index) =>
            word.slice(0, index) + word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2),
    );
}

/** Lists the words of `vocabulary` that are closest to `word`, best first. */
function listCorrections(word: string, vocabulary: readonly string[]): string[] {
    if (word.length < MIN_CORRECTED_LENGTH) {
        return [];
    }
    const getLengthDifference = (candidate: string) => Math.abs(candidate.length - word.length);
    const candidates = vocabulary.filter(
        (candidate) => getLengthDifference(candidate) <= MAX_LENGTH_DIFFERENCE,
    );
    // Fuse counts a transposition as two errors, which is too many for a short word.
    const transposedWords = listTranspositions(word).filter((variant) => candidates.includes(variant));
    const similarWords = new Fuse(candidates, FUSE_OPTIONS)
        .search(word)
        .sort(
            (left, right) =>
                (left.score ?? 0) - (right.score ?? 0) ||
                getLengthDifference(left.item) - getLengthDifference(right.item),
        )
        .slice(0, MAX_CANDIDATE_COUNT)
        .map(({ item }) => item);
    return [...transposedWords, ...similarWords];
}

/** Replaces each word that occurs nowhere in `vocabulary`. Returns `null` if no replacement finds an item. */
function searchWithCorrections<Item extends Searchable>(
    items: readonly Item[],
    query: string,
    vocabulary: readonly string[],
): SearchResult<Item> | null {
    const words = splitIntoWords(foldText(query));
    const unknownWords = words.filter((word) => !vocabulary.some((known) => known.includes(word)));

    let matches = filterByQuery(items, words.filter((word) => !unknownWords.includes(word)).join(' '));
    for (const word of unknownWords) {
        const correction = listCorrections(word, vocabulary).find(
            (candidate) => scanItems(matches, candidate).length > 0,
        );
        if (correction === undefined) {
            return null;
        }
        matches = scanItems(matches, correction);
        words[words.indexOf(word)] = correction;
    }
    return words.length > 0 && matches.length > 0
        ? { items: matches, correctedQuery: words.join(' ') }
        : null;
}

/** Scans `items` for `query`. Only if that finds nothing, it corrects typos with the words of `vocabulary`. */
export function searchItems<Item extends Searchable>(
    items: readonly Item[],
    query: string,
    vocabulary: readonly string[],
): SearchResult<Item> {
    const exactResult = { items: filterByQuery(items, query), correctedQuery: null };
    return exactResult.items.length > 0
        ? exactResult
        : (searchWithCorrections(items, query, vocabulary) ?? exactResult);
}

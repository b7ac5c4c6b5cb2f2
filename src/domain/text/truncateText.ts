const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

/** Shortens `text` to `maxLength` UTF-16 code units, ending in an ellipsis. It splits no surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
    return text.length <= maxLength
        ? text
        : `${text.slice(0, maxLength - 1).replace(TRAILING_HIGH_SURROGATE, '')}…`;
}

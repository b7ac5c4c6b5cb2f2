const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

/** Returns up to `maxLength` UTF-16 code units from the start of `text`. It splits no surrogate pair. */
export function takeTextPrefix(text: string, maxLength: number): string {
    return text.slice(0, maxLength).replace(TRAILING_HIGH_SURROGATE, '');
}

/** Shortens `text` to `maxLength` UTF-16 code units, ending in an ellipsis. */
export function truncateText(text: string, maxLength: number): string {
    return text.length <= maxLength ? text : `${takeTextPrefix(text, maxLength - 1)}…`;
}

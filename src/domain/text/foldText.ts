const NON_ASCII = /[^ -~]/;
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

/** Characters that Unicode does not decompose, but that users type in their plain form. */
const PLAIN_FORMS: Record<string, string> = {
    ß: 'ss',
    æ: 'ae',
    œ: 'oe',
    ø: 'o',
    đ: 'd',
    ł: 'l',
    ı: 'i',
    ς: 'σ',
    '‘': "'",
    '’': "'",
    '“': '"',
    '”': '"',
    '‐': '-',
    '–': '-',
    '—': '-',
};
const SPECIAL_CHARACTERS = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g');

/** Removes case, accents and outer spaces. Sorting, searching and matching compare folded text. */
export function foldText(text: string): string {
    if (!NON_ASCII.test(text)) {
        return text.trim().toLowerCase();
    }
    return text
        .normalize('NFKD')
        .toLowerCase()
        .replace(COMBINING_ACCENTS, '')
        .replace(SPECIAL_CHARACTERS, (character) => PLAIN_FORMS[character] ?? character)
        .trim();
}

/** Orders by UTF-16 code unit. `localeCompare` is about 20 times slower on Hermes. */
export function compareText(left: string, right: string): number {
    if (left === right) {
        return 0;
    }
    return left < right ? -1 : 1;
}

/** The ways in which the text of a row is damaged. All but the first two leave valid JSON. */
export const CORRUPTIONS: Record<string, (text: string) => string> = {
    truncated: (text) => `${text.slice(0, text.length / 2)}\0`,
    empty: () => '',
    null: () => 'null',
    number: () => '-1.5',
    string: () => '"?"',
    'array of null': () => '[null]',
    'object of null': () => '{"key":null}',
    'renamed property': (text) => text.replace(/"(id|name|title|updatedAt|playCount)":/, '"other":'),
};

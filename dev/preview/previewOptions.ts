/** The choices that take effect at launch. They are kept in the page's query string; the first is the default. */
export const OPTION_VALUES = {
    scenario: ['demo', 'empty', 'large'],
    size: ['390x844', '320x568', '430x932'],
    system: ['ios', 'android'],
    storage: ['readable', 'unreadable'],
    timePicker: ['working', 'throwing'],
} as const;

export type PreviewOptions = { [Name in keyof typeof OPTION_VALUES]: (typeof OPTION_VALUES)[Name][number] };

export function getPreviewOption<Name extends keyof PreviewOptions>(name: Name): PreviewOptions[Name] {
    const values: readonly string[] = OPTION_VALUES[name];
    const value = new URLSearchParams(location.search).get(name) ?? '';
    return (values.includes(value) ? value : values[0]) as PreviewOptions[Name];
}

/** Reloads the page. */
export function setPreviewOption<Name extends keyof PreviewOptions>(
    name: Name,
    value: PreviewOptions[Name],
): void {
    const query = new URLSearchParams(location.search);
    query.set(name, value);
    location.search = query.toString();
}

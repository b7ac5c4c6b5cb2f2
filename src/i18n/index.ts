import { I18n } from 'i18n-js';
import { en } from './en';
import { formatCount } from './format';

/** A string, or its plural forms. */
type Message = string | { other: string };

type MessageKeys<Messages> = {
    [Key in keyof Messages & string]: Messages[Key] extends Message
        ? Key
        : `${Key}.${MessageKeys<Messages[Key]>}`;
}[keyof Messages & string];

type TranslationKey = MessageKeys<typeof en>;

const i18n = new I18n({ en });

// One pass, so that a placeholder inside a track title stays text. Numbers get thousands separators.
i18n.interpolate = (_i18n, message, values) =>
    message.replace(/%\{(\w+)\}/g, (_placeholder, name: string) => {
        const value: unknown = values[name];
        return typeof value === 'number' ? formatCount(value) : String(value);
    });

/** Returns the user-facing text for `key`. `values.count` selects the plural form. */
export function t(key: TranslationKey, values?: Record<string, string | number>): string {
    return i18n.t(key, values);
}

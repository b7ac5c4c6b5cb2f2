import { MAX_STARS } from '@/domain/ratings/rating';
import type { SharedItem } from '@/domain/sharing/share';
import { t } from '@/i18n';
import { needsShareFile, type ShareDraft } from './shareDraft';

/** ASCII punctuation, control characters and emoji. Letters of any script are safe in a path and in a URL. */
const UNSAFE_FILE_NAME_CHARACTERS = /[^\w\u00c0-\ud7ff]+/g;

function formatItem({ title, artist, stars, love }: SharedItem): string {
    const line = t(artist === '' ? 'sharing.summary.line' : 'sharing.summary.lineWithArtist', {
        stars: '★'.repeat(stars).padEnd(MAX_STARS, '☆'),
        title,
        artist,
    });
    return love === 'none' ? line : t(`sharing.summary.${love}`, { line });
}

export function formatPartialLabel(label: string, linkItemCount: number, itemCount: number): string {
    return t('sharing.send.partialLabel', { label, count: linkItemCount, total: itemCount });
}

/** Returns the plain-text summary: the items of the link, then the link. */
export function formatShareMessage(draft: ShareDraft): string {
    const { label, items, link, linkItemCount } = draft;
    return [
        needsShareFile(draft) ? formatPartialLabel(label, linkItemCount, items.length) : label,
        items.slice(0, linkItemCount).map(formatItem).join('\n'),
        t('sharing.summary.link', { link }),
    ].join('\n\n');
}

export function formatFileName(label: string, extension: string): string {
    const baseName = label.replace(/'/g, '').replace(UNSAFE_FILE_NAME_CHARACTERS, ' ').trim();
    return `${baseName || t('sharing.send.fileName')}.${extension}`;
}

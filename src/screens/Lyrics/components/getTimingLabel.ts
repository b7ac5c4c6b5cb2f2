import { t } from '@/i18n';

/** Returns "Synced", "Plain text" or "Instrumental". */
export function getTimingLabel({ synced, hasText }: { synced: boolean; hasText: boolean }): string {
    if (!hasText) {
        return t('lyrics.timing.instrumental');
    }
    return t(synced ? 'lyrics.timing.synced' : 'lyrics.timing.plain');
}

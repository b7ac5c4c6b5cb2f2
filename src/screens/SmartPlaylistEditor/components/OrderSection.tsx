import { ListRowContent } from '@/components/form/ListRow';
import { Section } from '@/components/form/Section';
import { parseLimit, type CriteriaDraft } from '@/domain/smartPlaylists/draft';
import { MAX_TRACK_LIMIT, SMART_PLAYLIST_SORTS } from '@/domain/smartPlaylists/smartPlaylist';
import { t } from '@/i18n';
import { PillInput } from './PillInput';
import { PillPicker } from './PillPicker';

interface OrderSectionProps {
    draft: CriteriaDraft;
    onChange: (changes: Partial<CriteriaDraft>) => void;
}

/** The sort, and the limit that applies after it. */
export function OrderSection({ draft, onChange }: OrderSectionProps) {
    const isLimitInvalid = parseLimit(draft.limitText) === undefined;
    return (
        <Section>
            <ListRowContent
                title={t('browse.sort.label')}
                accessory={
                    <PillPicker
                        label={t('browse.sort.label')}
                        value={draft.sort}
                        options={SMART_PLAYLIST_SORTS.map((value) => ({
                            value,
                            label: t(`browse.sort.options.${value}`),
                        }))}
                        onChange={(sort) => onChange({ sort })}
                    />
                }
            />
            <ListRowContent
                title={t('playlists.editor.limit')}
                caption={
                    isLimitInvalid
                        ? t('playlists.editor.errors.limit', { count: MAX_TRACK_LIMIT })
                        : undefined
                }
                captionColor="danger"
                accessory={
                    <PillInput
                        aria-label={t('playlists.editor.limit')}
                        placeholder={t('playlists.editor.noLimit')}
                        inputMode="numeric"
                        value={draft.limitText}
                        isInvalid={isLimitInvalid}
                        onChangeText={(limitText) => onChange({ limitText })}
                    />
                }
            />
        </Section>
    );
}

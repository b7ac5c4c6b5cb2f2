import Plus from 'lucide-react-native/icons/plus';
import { ListRow } from '@/components/form/ListRow';
import { Section } from '@/components/form/Section';
import { removeItem } from '@/domain/collections/arrays';
import { createRuleDraft, type RuleDraft } from '@/domain/smartPlaylists/draft';
import { MAX_RULE_COUNT } from '@/domain/smartPlaylists/smartPlaylist';
import { t } from '@/i18n';
import { RuleRow } from './RuleRow';

interface RuleListProps {
    rules: RuleDraft[];
    /** An empty value is no error while the user may still be about to type it. */
    reportsEmptyValues: boolean;
    onChange: (rules: RuleDraft[]) => void;
}

export function RuleList({ rules, reportsEmptyValues, onChange }: RuleListProps) {
    const isFull = rules.length >= MAX_RULE_COUNT;
    return (
        <Section footer={isFull ? t('playlists.editor.ruleLimit', { count: MAX_RULE_COUNT }) : undefined}>
            {rules.map((rule, index) => (
                <RuleRow
                    key={rule.key}
                    rule={rule}
                    position={index + 1}
                    reportsEmptyValue={reportsEmptyValues}
                    onChange={(changed) => onChange(rules.map((other) => (other === rule ? changed : other)))}
                    onRemove={() => onChange(removeItem(rules, index))}
                />
            ))}
            <ListRow
                icon={Plus}
                color="accent"
                title={t('playlists.editor.addRule')}
                accessory={null}
                disabled={isFull}
                onPress={() => onChange([...rules, createRuleDraft(rules.length === 0 ? 'stars' : 'artist')])}
            />
        </Section>
    );
}

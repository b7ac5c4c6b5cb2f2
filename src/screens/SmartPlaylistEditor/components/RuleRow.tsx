import CircleMinus from 'lucide-react-native/icons/circle-minus';
import styled from 'styled-components/native';
import { IconButton } from '@/components/buttons/IconButton';
import { FieldError } from '@/components/form/FieldError';
import { SectionRow } from '@/components/form/Section';
import { Fill, Row } from '@/components/Layout';
import { changeRuleField, parseRule, VALUE_KINDS, type RuleDraft } from '@/domain/smartPlaylists/draft';
import { FIELD_OPERATORS, RULE_FIELDS } from '@/domain/smartPlaylists/rule';
import { t } from '@/i18n';
import { getOperatorLabel } from '@/i18n/describeRules';
import { PillPicker } from './PillPicker';
import { RuleValueInput } from './RuleValueInput';

interface RuleRowProps {
    rule: RuleDraft;
    /** Counts from 1. */
    position: number;
    reportsEmptyValue: boolean;
    onChange: (rule: RuleDraft) => void;
    onRemove: () => void;
}

const Container = styled(SectionRow)`
    gap: 0;
    padding-right: 0;
`;

const Controls = styled(Row)`
    flex-wrap: wrap;
    column-gap: 6px;
`;

const RuleError = styled(FieldError)`
    padding-bottom: 6px;
`;

function getErrorMessage(rule: RuleDraft): string | undefined {
    const kind = VALUE_KINDS[rule.field];
    const isTyped = kind === 'text' || kind === 'count' || kind === 'days';
    return isTyped && !parseRule(rule) ? t(`playlists.editor.errors.${kind}`) : undefined;
}

export function RuleRow({ rule, position, reportsEmptyValue, onChange, onRemove }: RuleRowProps) {
    const error = reportsEmptyValue || rule.valueText !== '' ? getErrorMessage(rule) : undefined;
    return (
        <Container>
            <Fill>
                <Controls>
                    <PillPicker
                        label={t('playlists.editor.ruleField', { position })}
                        value={rule.field}
                        options={RULE_FIELDS.map((value) => ({
                            value,
                            label: t(`playlists.rule.fields.${value}`),
                        }))}
                        onChange={(field) => onChange(changeRuleField(rule, field))}
                    />
                    <PillPicker
                        label={t('playlists.editor.ruleOperator', { position })}
                        value={rule.op}
                        options={FIELD_OPERATORS[rule.field].map((value) => ({
                            value,
                            label: getOperatorLabel(rule.field, value),
                        }))}
                        onChange={(op) => onChange({ ...rule, op })}
                    />
                    <RuleValueInput
                        label={t('playlists.editor.ruleValue', { position })}
                        rule={rule}
                        isInvalid={error !== undefined}
                        onChange={(valueText) => onChange({ ...rule, valueText })}
                    />
                </Controls>
                {error !== undefined && <RuleError message={error} />}
            </Fill>
            <IconButton
                icon={CircleMinus}
                size={20}
                color="secondaryText"
                label={t('playlists.editor.removeRule', { position })}
                onPress={onRemove}
            />
        </Container>
    );
}

import { Row } from '@/components/Layout';
import { StarInput } from '@/components/rating/Stars';
import { Caption } from '@/components/Typography';
import { LOVE_VALUES } from '@/domain/ratings/rating';
import { VALUE_KINDS, type RuleDraft } from '@/domain/smartPlaylists/draft';
import { MAX_RULE_NUMBER, MAX_RULE_TEXT_LENGTH } from '@/domain/smartPlaylists/rule';
import { TRACK_FORMATS } from '@/domain/tracks/track';
import { t } from '@/i18n';
import { useAppSelector } from '@/store/hooks';
import { selectIsSyncEnabled } from '@/store/settings/slice';
import { PillInput } from './PillInput';
import { PillPicker } from './PillPicker';

interface RuleValueInputProps {
    label: string;
    rule: RuleDraft;
    isInvalid: boolean;
    onChange: (valueText: string) => void;
}

function StarsValue({ label, rule, onChange }: RuleValueInputProps) {
    const stars = Number(rule.valueText);
    return (
        <StarInput
            label={label}
            size="row"
            stars={stars}
            onTap={(tappedStars) => onChange(String(tappedStars === stars ? 0 : tappedStars))}
            onAdjust={(adjustedStars) => onChange(String(adjustedStars))}
        />
    );
}

function ChoiceValue({ label, rule, onChange }: RuleValueInputProps) {
    // With sync off, dislike is offered only by a rule that already has it.
    const offersDislike = useAppSelector(selectIsSyncEnabled) || rule.valueText === 'dislike';
    const values =
        rule.field === 'format'
            ? TRACK_FORMATS
            : LOVE_VALUES.filter((love) => love !== 'dislike' || offersDislike);
    const options = values.map((value) => ({ value, label: t(`playlists.rule.choices.${value}`) }));
    return <PillPicker label={label} value={rule.valueText} options={options} onChange={onChange} />;
}

function TextValue({ label, rule, isInvalid, onChange }: RuleValueInputProps) {
    return (
        <PillInput
            aria-label={label}
            placeholder={t(`playlists.rule.fields.${rule.field}`)}
            maxLength={MAX_RULE_TEXT_LENGTH}
            value={rule.valueText}
            isInvalid={isInvalid}
            onChangeText={onChange}
        />
    );
}

function NumberValue({ label, rule, isInvalid, onChange }: RuleValueInputProps) {
    return (
        <Row $gap={6}>
            <PillInput
                aria-label={label}
                inputMode="numeric"
                maxLength={String(MAX_RULE_NUMBER).length}
                value={rule.valueText}
                isInvalid={isInvalid}
                onChangeText={onChange}
            />
            {VALUE_KINDS[rule.field] === 'days' && (
                <Caption>{t('playlists.rule.dayUnit', { count: Number(rule.valueText) || 0 })}</Caption>
            )}
        </Row>
    );
}

const INPUTS_BY_KIND = {
    stars: StarsValue,
    love: ChoiceValue,
    format: ChoiceValue,
    text: TextValue,
    count: NumberValue,
    days: NumberValue,
};

export function RuleValueInput(props: RuleValueInputProps) {
    const ValueInput = INPUTS_BY_KIND[VALUE_KINDS[props.rule.field]];
    return <ValueInput {...props} />;
}

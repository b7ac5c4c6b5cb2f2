import styled from 'styled-components/native';
import { DropdownPill } from '@/components/form/DropdownPill';
import { ListRow } from '@/components/form/ListRow';
import { Section } from '@/components/form/Section';
import { PromptSheet } from '@/components/sheets/PromptSheet';
import { useOpenSheet } from '@/components/sheets/SheetProvider';
import { t } from '@/i18n';
import { useAppSelector } from '@/store/hooks';
import { selectScopeName } from '@/store/outgoingShare/selectors';
import { MAX_LABEL_LENGTH, type ShareScope } from '@/store/outgoingShare/shareDraft';

interface ShareOptionsProps {
    scope: ShareScope;
    label: string;
    onChooseScope: () => void;
    onLabelChange: (label: string) => void;
}

const ScopeValue = styled.View`
    max-width: 63%;
`;

export function ShareOptions({ scope, label, onChooseScope, onLabelChange }: ShareOptionsProps) {
    const openSheet = useOpenSheet();
    const scopeName = useAppSelector((state) => selectScopeName(state, scope));

    function editLabel() {
        openSheet(
            <PromptSheet
                title={t('sharing.send.editLabel')}
                fieldLabel={t('sharing.send.labelField')}
                initialText={label}
                maxLength={MAX_LABEL_LENGTH}
                confirmTitle={t('common.done')}
                onSubmit={onLabelChange}
            />,
        );
    }

    return (
        <Section>
            <ListRow
                title={t('sharing.send.scope')}
                aria-label={t('sharing.scope.title')}
                aria-valuetext={scopeName}
                accessory={
                    <ScopeValue>
                        <DropdownPill text={scopeName} />
                    </ScopeValue>
                }
                onPress={onChooseScope}
            />
            <ListRow title={t('sharing.send.label')} value={label} onPress={editLabel} />
        </Section>
    );
}

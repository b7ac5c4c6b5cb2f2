import styled from 'styled-components/native';
import { Card, Column } from '@/components/Layout';
import { Caption, Title } from '@/components/Typography';
import { t } from '@/i18n';
import { useAppSelector } from '@/store/hooks';
import { selectCurrentBank } from '@/store/soundBanks/slice';
import { PianoKeys } from './PianoKeys';

const Texts = styled(Column)`
    padding: 16px 14px;
`;

export function CurrentBankCard() {
    const bank = useAppSelector(selectCurrentBank);
    return (
        <Card>
            <Texts $gap={2} accessible>
                <Caption>{t('midi.currentBank')}</Caption>
                <Title numberOfLines={2}>{bank.name}</Title>
                <Caption>{t('midi.instrumentCount', { count: bank.presetCount })}</Caption>
            </Texts>
            <PianoKeys />
        </Card>
    );
}

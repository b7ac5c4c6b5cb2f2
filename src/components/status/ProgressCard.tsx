import { View } from 'react-native';
import styled from 'styled-components/native';
import { t } from '@/i18n';
import { MIN_TOUCH_SIZE } from '@/theme';
import { getProgressProps } from '../accessibility/getProgressProps';
import { TextButton } from '../buttons/TextButton';
import { Card, Row } from '../Layout';
import { Label } from '../Typography';
import { ProgressBar } from './ProgressBar';

interface ProgressCardProps {
    title: string;
    /** From 0 to 1. */
    fraction: number;
    onCancel?: () => void;
}

const Container = styled(Card)`
    padding: 0 16px 14px;
`;

const Header = styled(Row)`
    min-height: ${MIN_TOUCH_SIZE}px;
    margin-right: -12px;
`;

const ProgressTitle = styled(Label)`
    flex: 1;
    margin: 8px 0;
`;

export function ProgressCard({ title, fraction, onCancel }: ProgressCardProps) {
    return (
        <Container>
            <Header>
                <ProgressTitle>{title}</ProgressTitle>
                {onCancel && <TextButton title={t('common.cancel')} onPress={onCancel} />}
            </Header>
            <View {...getProgressProps(title, fraction)}>
                <ProgressBar fraction={fraction} />
            </View>
        </Container>
    );
}

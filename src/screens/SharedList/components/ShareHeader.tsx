import styled from 'styled-components/native';
import { Column } from '@/components/Layout';
import { Subtitle, Title } from '@/components/Typography';
import { PAGE_MARGIN } from '@/theme';

const Container = styled(Column)`
    padding: 8px ${PAGE_MARGIN}px 12px;
`;

export function ShareHeader({ title, subtitle }: { title: string; subtitle: string }) {
    return (
        <Container $gap={2}>
            <Title role="heading" numberOfLines={4}>
                {title}
            </Title>
            <Subtitle>{subtitle}</Subtitle>
        </Container>
    );
}

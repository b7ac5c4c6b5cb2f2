import styled from 'styled-components/native';
import { radii } from '@/theme';
import { TabLabel } from './Typography';

const Container = styled.View`
    padding: 4px 8px;
    border-radius: ${radii.thumbnail}px;
    background-color: ${({ theme }) => theme.colors.strongFill};
`;

export function Badge({ label }: { label: string }) {
    return (
        <Container>
            <TabLabel $color="text">{label}</TabLabel>
        </Container>
    );
}

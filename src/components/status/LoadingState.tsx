import { ActivityIndicator } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { Fill } from '../Layout';
import { Caption } from '../Typography';

const Container = styled(Fill)`
    align-items: center;
    justify-content: center;
    padding: 32px;
`;

export function LoadingState({ message }: { message: string }) {
    const { colors } = useTheme();
    return (
        <Container $gap={12}>
            <ActivityIndicator color={colors.secondaryText} />
            <Caption $isCentered accessibilityLiveRegion="polite">
                {message}
            </Caption>
        </Container>
    );
}

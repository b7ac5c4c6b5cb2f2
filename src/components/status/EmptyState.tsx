import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import styled from 'styled-components/native';
import { PAGE_MARGIN } from '@/theme';
import { Icon } from '../Icon';
import { Column } from '../Layout';
import { useHasLargeText } from '../screen/useHasLargeText';
import { useIsCompactScreen } from '../screen/useIsCompactScreen';
import { Subtitle, Title } from '../Typography';

interface EmptyStateProps {
    title: string;
    message?: string;
    icon?: LucideIcon;
    /** Replaces `icon`. */
    illustration?: ReactNode;
}

const CONTENT_STYLE = {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: 8,
    paddingBottom: 88,
} as const;

const IconCircle = styled.View`
    padding: 20px;
    border-radius: 40px;
    background-color: ${({ theme }) => theme.colors.fill};
`;

const Actions = styled(Column)`
    align-self: stretch;
    margin: 4px 8px 0;
`;

/** Says why there is nothing to show. `children` are the buttons for the next step. */
export function EmptyState({
    title,
    message,
    icon,
    illustration,
    children,
}: PropsWithChildren<EmptyStateProps>) {
    const isCompact = useIsCompactScreen();
    const hasLargeText = useHasLargeText();
    return (
        <ScrollView
            contentContainerStyle={[
                CONTENT_STYLE,
                { gap: isCompact ? 12 : 20, paddingHorizontal: isCompact || hasLargeText ? PAGE_MARGIN : 32 },
            ]}
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
        >
            {illustration}
            {icon && !hasLargeText && (
                <IconCircle>
                    <Icon icon={icon} size={32} color="secondaryText" strokeWidth={1.5} />
                </IconCircle>
            )}
            <Column $gap={8}>
                <Title role="heading" $isCentered>
                    {title}
                </Title>
                {message !== undefined && <Subtitle $isCentered>{message}</Subtitle>}
            </Column>
            {children && <Actions $gap={8}>{children}</Actions>}
        </ScrollView>
    );
}

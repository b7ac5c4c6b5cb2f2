import styled from 'styled-components/native';
import { Heading } from '@/components/Typography';
import { PAGE_MARGIN } from '@/theme';

export const ListHeading = styled(Heading).attrs({ role: 'heading' })`
    padding: 16px ${PAGE_MARGIN}px 6px;
`;

import type { PropsWithChildren, ReactNode } from 'react';
import styled from 'styled-components/native';
import { PAGE_MARGIN } from '@/theme';
import { Row } from '../Layout';
import { BottomArea } from './BottomArea';

const Bar = styled(Row)`
    padding: 8px ${PAGE_MARGIN}px;
`;

/** Keeps a screen's main buttons in view below its scrolling content. `accessory` and notices go above them. */
export function BottomBar({ accessory, children }: PropsWithChildren<{ accessory?: ReactNode }>) {
    return (
        <BottomArea>
            {accessory}
            <Bar $gap={8}>{children}</Bar>
        </BottomArea>
    );
}

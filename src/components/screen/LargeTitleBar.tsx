import type { PropsWithChildren } from 'react';
import styled from 'styled-components/native';
import { Row } from '../Layout';
import { COMPACT_FONT_SCALE, ScreenTitle } from '../Typography';
import { BackButton } from './BackButton';

const Bar = styled(Row)`
    min-height: 52px;
    padding: 0 4px 0 2px;
`;

const BarTitle = styled(ScreenTitle)`
    flex: 1;
`;

/** The title bar of a library tab. `children` are its actions. */
export function LargeTitleBar({ title, children }: PropsWithChildren<{ title: string }>) {
    return (
        <Bar>
            <BackButton />
            <BarTitle role="heading" numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                {title}
            </BarTitle>
            {children}
        </Bar>
    );
}

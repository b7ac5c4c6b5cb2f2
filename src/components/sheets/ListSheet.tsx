import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import styled from 'styled-components/native';
import { t } from '@/i18n';
import { PAGE_MARGIN } from '@/theme';
import { IconButton } from '../buttons/IconButton';
import { Fill, Row } from '../Layout';
import { Caption, COMPACT_FONT_SCALE, Heading } from '../Typography';
import { SheetFrame } from './SheetFrame';
import { useCloseSheet } from './SheetProvider';

interface ListSheetProps {
    title: string;
    caption?: string;
    action?: ReactNode;
}

const SNAP_POINTS = ['92%'];

const Header = styled(Row)`
    padding: 0 4px 8px ${PAGE_MARGIN}px;
`;

/** A tall bottom sheet whose `children` scroll by themselves. */
export function ListSheet({ title, caption, action, children }: PropsWithChildren<ListSheetProps>) {
    const closeSheet = useCloseSheet();
    return (
        <SheetFrame snapPoints={SNAP_POINTS} enableDynamicSizing={false} keyboardBehavior="extend">
            <Header>
                <Fill>
                    <Heading role="heading" numberOfLines={2} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                        {title}
                    </Heading>
                    {caption !== undefined && (
                        <Caption numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                            {caption}
                        </Caption>
                    )}
                </Fill>
                {action}
                <IconButton icon={X} color="secondaryText" label={t('common.close')} onPress={closeSheet} />
            </Header>
            <Fill>{children}</Fill>
        </SheetFrame>
    );
}

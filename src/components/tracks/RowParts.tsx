import type { PropsWithChildren } from 'react';
import { Column } from '../Layout';
import { useHasLargeText } from '../screen/useHasLargeText';
import { useIsNarrowScreen } from '../screen/useIsNarrowScreen';

/** Leaves out the thumbnail in `children` where the title needs its space: on a narrow screen, or with large text. */
export function OptionalThumbnail({ children }: PropsWithChildren) {
    const isNarrow = useIsNarrowScreen();
    const hasLargeText = useHasLargeText();
    return !isNarrow && !hasLargeText && children;
}

/** The title and caption of a wrapping row. With large text they take a whole line, and the rest goes below. */
export function RowTexts({ children }: PropsWithChildren) {
    return (
        <Column $gap={2} accessible style={useHasLargeText() ? { width: '100%' } : { flex: 1 }}>
            {children}
        </Column>
    );
}

import { BottomSheetView } from '@gorhom/bottom-sheet';
import type { PropsWithChildren } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { PAGE_MARGIN } from '@/theme';
import { Column } from '../Layout';
import { BodyText, Heading } from '../Typography';
import { SheetFrame } from './SheetFrame';

const MAX_HEIGHT_FRACTION = 0.85;

/** A bottom sheet as tall as its content, which scrolls if it does not fit. */
export function Sheet({ title, message, children }: PropsWithChildren<{ title?: string; message?: string }>) {
    const { bottom } = useSafeAreaInsets();
    const { height } = useSafeAreaFrame();
    return (
        <SheetFrame>
            <BottomSheetView>
                <ScrollView
                    style={{ maxHeight: height * MAX_HEIGHT_FRACTION }}
                    alwaysBounceVertical={false}
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={{
                        gap: 16,
                        paddingTop: 4,
                        paddingHorizontal: PAGE_MARGIN,
                        paddingBottom: bottom + 16,
                    }}
                >
                    {title !== undefined && (
                        <Column $gap={6}>
                            <Heading role="heading">{title}</Heading>
                            {message !== undefined && (
                                <BodyText $color="secondaryText" style={{ lineHeight: 21 }}>
                                    {message}
                                </BodyText>
                            )}
                        </Column>
                    )}
                    {children}
                </ScrollView>
            </BottomSheetView>
        </SheetFrame>
    );
}

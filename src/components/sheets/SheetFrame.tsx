import BottomSheet, {
    BottomSheetBackdrop,
    type BottomSheetBackdropProps,
    type BottomSheetProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';
import { t } from '@/i18n';
import { radii } from '@/theme';
import { useAndroidBackButton } from '../screen/useAndroidBackButton';
import { SHEET_ANIMATION_MS, useCurrentSheet } from './SheetProvider';

const ANIMATION = { duration: SHEET_ANIMATION_MS };

function Backdrop(props: BottomSheetBackdropProps) {
    const { closeSheet } = useCurrentSheet();
    return (
        <BottomSheetBackdrop
            {...props}
            appearsOnIndex={0}
            disappearsOnIndex={-1}
            accessibilityLabel={t('common.dismiss')}
            onPress={closeSheet}
        />
    );
}

/** Blocks touches while the sheet opens, so that a double tap neither dismisses it nor presses a row. */
function OpeningTouchBlocker() {
    const [isOpening, setIsOpening] = useState(true);
    useEffect(() => {
        const timer = setTimeout(() => setIsOpening(false), SHEET_ANIMATION_MS);
        return () => clearTimeout(timer);
    }, []);
    return isOpening && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}

/** The themed bottom sheet that `Sheet` and `ListSheet` fill. */
export function SheetFrame(props: BottomSheetProps) {
    const { colors } = useTheme();
    const { top } = useSafeAreaInsets();
    const { isClosing, closeSheet } = useCurrentSheet();
    const sheetRef = useRef<BottomSheet>(null);

    useEffect(() => {
        if (isClosing) {
            sheetRef.current?.close();
        }
    }, [isClosing]);

    useAndroidBackButton(!isClosing, closeSheet);

    return (
        <>
            <BottomSheet
                ref={sheetRef}
                // Otherwise VoiceOver treats the whole sheet as one element.
                accessible={false}
                animationConfigs={ANIMATION}
                backdropComponent={Backdrop}
                backgroundStyle={{
                    backgroundColor: colors.elevatedBackground,
                    borderTopLeftRadius: radii.ratingBar,
                    borderTopRightRadius: radii.ratingBar,
                }}
                handleIndicatorStyle={{ width: 36, backgroundColor: colors.strongFill }}
                // Only the handle drags the sheet, so that wheels, lists and reordering keep their gestures.
                enableContentPanningGesture={false}
                enablePanDownToClose
                keyboardBlurBehavior="restore"
                topInset={top}
                onClose={closeSheet}
                {...props}
            />
            <OpeningTouchBlocker />
        </>
    );
}

import { NavigationContainerRefContext } from '@react-navigation/native';
import {
    createContext,
    useCallback,
    useContext,
    useEffect,
    useRef,
    useState,
    type PropsWithChildren,
    type ReactElement,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useAppDispatch } from '@/store/hooks';
import { noticeDismissed } from '@/store/notice/slice';
import { Fill } from '../Layout';

export const SHEET_ANIMATION_MS = 240;

interface OpenedSheet {
    id: number;
    /** The screen that the sheet was opened on. */
    routeKey: string | undefined;
    element: ReactElement;
    isClosing: boolean;
    closeSheet: () => void;
}

const OpenSheetContext = createContext<((sheet: ReactElement) => void) | null>(null);
const CurrentSheetContext = createContext<OpenedSheet | null>(null);

/** Returns a function that shows `sheet` above everything else. Its props are fixed when it opens. */
export function useOpenSheet(): (sheet: ReactElement) => void {
    const openSheet = useContext(OpenSheetContext);
    if (!openSheet) {
        throw new Error('useOpenSheet() needs a <SheetProvider> ancestor');
    }
    return openSheet;
}

export function useCurrentSheet(): OpenedSheet {
    const sheet = useContext(CurrentSheetContext);
    if (!sheet) {
        throw new Error('A sheet must be rendered through the function that useOpenSheet() returns');
    }
    return sheet;
}

/** Returns a function that closes the enclosing sheet. */
export function useCloseSheet(): () => void {
    return useCurrentSheet().closeSheet;
}

export function useIsInSheet(): boolean {
    return useContext(CurrentSheetContext) !== null;
}

/** Holds the stack of open bottom sheets. Screen readers reach only the top one. */
export function SheetProvider({ children }: PropsWithChildren) {
    const dispatch = useAppDispatch();
    const [sheets, setSheets] = useState<OpenedSheet[]>([]);
    const lastId = useRef(0);
    const navigation = useContext(NavigationContainerRefContext);

    const openSheet = useCallback(
        (element: ReactElement) => {
            const id = ++lastId.current;
            const routeKey = navigation?.getCurrentRoute()?.key;
            let isOpen = true;
            function closeSheet() {
                // The end of the closing animation calls this again, when the next sheet can have the keyboard.
                if (!isOpen) {
                    return;
                }
                isOpen = false;
                Keyboard.dismiss();
                setSheets((current) =>
                    current.map((sheet) => (sheet.id === id ? { ...sheet, isClosing: true } : sheet)),
                );
                setTimeout(
                    () => setSheets((current) => current.filter((sheet) => sheet.id !== id)),
                    SHEET_ANIMATION_MS,
                );
            }
            Keyboard.dismiss();
            // An earlier notice would cover the buttons of the new sheet.
            dispatch(noticeDismissed());
            setSheets((current) => [...current, { id, routeKey, element, isClosing: false, closeSheet }]);
        },
        [dispatch, navigation],
    );

    // An opened link or file changes the screen beneath the sheets.
    useEffect(
        () =>
            navigation?.addListener('state', () => {
                const routeKey = navigation.getCurrentRoute()?.key;
                sheets
                    .filter((sheet) => !sheet.isClosing && sheet.routeKey !== routeKey)
                    .forEach((sheet) => sheet.closeSheet());
            }),
        [navigation, sheets],
    );

    const topSheet = sheets.filter((sheet) => !sheet.isClosing).pop();
    return (
        <OpenSheetContext value={openSheet}>
            <Fill aria-hidden={topSheet !== undefined} collapsable={false}>
                {children}
            </Fill>
            {sheets.map((sheet) => (
                <View
                    key={sheet.id}
                    // Without it, Fabric re-parents the sheet's native views whenever the props below change.
                    collapsable={false}
                    aria-hidden={sheet !== topSheet}
                    onAccessibilityEscape={sheet.closeSheet}
                    style={[StyleSheet.absoluteFill, sheet.isClosing && { pointerEvents: 'none' }]}
                >
                    <CurrentSheetContext value={sheet}>{sheet.element}</CurrentSheetContext>
                </View>
            ))}
        </OpenSheetContext>
    );
}

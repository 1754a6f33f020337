/** Presents sheets over the app. In a browser, Escape closes the top one, and the focus then goes back to where it was. */
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { type ReactNode, useLayoutEffect } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useSheetStore } from '../../stores/sheetStore';
import Covered from '../common/Covered';

function closeOnEscape({ key }: KeyboardEvent) {
    if (key === 'Escape') useSheetStore.getState().sheets.at(-1)?.close();
}

export default function SheetHost({ children }: { children: ReactNode }) {
    const hasSheet = useSheetStore(({ sheets }) => sheets.length > 0);

    useLayoutEffect(() => {
        if (!hasSheet || Platform.OS !== 'web') return;
        const opener = document.activeElement;
        window.addEventListener('keydown', closeOnEscape, true);
        return () => {
            window.removeEventListener('keydown', closeOnEscape, true);
            if (opener instanceof HTMLElement) queueMicrotask(() => opener.focus({ preventScroll: true }));
        };
    }, [hasSheet]);

    return (
        <BottomSheetModalProvider>
            <Covered isCovered={hasSheet} style={styles.app}>
                {children}
            </Covered>
        </BottomSheetModalProvider>
    );
}

const styles = StyleSheet.create({ app: { flex: 1 } });

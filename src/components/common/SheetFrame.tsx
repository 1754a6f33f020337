/** What makes a sheet a dialog: the dimmed screen behind it, and the whole attention of a screen reader or keyboard. */
import { type ReactNode, useEffect, useRef } from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';
import { themedStyles } from '../../hooks/ui/useTheme';
import { useSheetStore } from '../../stores/sheetStore';
import { column } from '../../theme';
import Covered from './Covered';

export default function SheetFrame({ id, children }: { id: string; children?: ReactNode }) {
    const styles = useStyles();
    const { sheets } = useSheetStore();
    // A sheet is off the list while it slides away.
    const sheet = sheets.find((open) => open.id === id);
    const isOnTop = sheets.at(-1)?.id === id;
    const content = useRef<View>(null);

    useEffect(() => {
        if (isOnTop && Platform.OS === 'web' && !document.activeElement?.closest('[aria-modal=true]'))
            content.current?.focus();
    }, [isOnTop]);

    return (
        <Covered
            isCovered={!isOnTop}
            role="dialog"
            aria-modal={isOnTop}
            aria-label={sheet?.title}
            onAccessibilityEscape={sheet?.close}
            style={[StyleSheet.absoluteFill, !sheet && styles.leaving]}
        >
            {sheet && (
                <Pressable
                    aria-hidden
                    tabIndex={-1}
                    onPress={sheet.close}
                    style={[StyleSheet.absoluteFill, styles.scrim]}
                />
            )}
            <View ref={content} tabIndex={-1} style={styles.column}>
                {children}
            </View>
        </Covered>
    );
}

const useStyles = themedStyles((colors) => ({
    leaving: { pointerEvents: 'none' },
    scrim: { backgroundColor: colors.scrim },
    column: { ...column, flex: 1, pointerEvents: 'box-none', outlineWidth: 0, outlineStyle: 'solid' },
}));

/** A full-height page that keeps clear of the notch, the home bar and the keyboard, with its actions pinned low. */
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../../hooks/ui/useTheme';
import { column, space } from '../../theme';

export interface PageProps {
    header?: ReactNode;
    footer?: ReactNode;
    /** The children scroll by themselves, as a list does. They take `pageContent` as their content style. */
    ownScrolling?: boolean;
    /** Something below the page, such as the tab bar, already keeps clear of the home bar. */
    aboveBar?: boolean;
    children: ReactNode;
}

export default function Page({ header, footer, ownScrolling, aboveBar, children }: PageProps) {
    const styles = useStyles();
    const { top, bottom, left, right } = useSafeAreaInsets();
    return (
        <View
            style={[
                styles.page,
                {
                    paddingTop: top,
                    paddingLeft: left,
                    paddingRight: right,
                    paddingBottom: aboveBar ? 0 : bottom,
                },
            ]}
        >
            <KeyboardAvoidingView behavior="padding" style={styles.page}>
                {header}
                {ownScrolling ? (
                    children
                ) : (
                    <ScrollView
                        contentContainerStyle={pageContent}
                        keyboardShouldPersistTaps="handled"
                        tabIndex={0}
                    >
                        {children}
                    </ScrollView>
                )}
                {footer && <View style={styles.footer}>{footer}</View>}
            </KeyboardAvoidingView>
        </View>
    );
}

const useStyles = themedStyles((colors) => ({
    page: { flex: 1, backgroundColor: colors.page },
    footer: {
        ...column,
        gap: space.sm,
        paddingHorizontal: space.lg,
        paddingTop: space.sm,
        paddingBottom: space.lg,
    },
}));

export const pageContent = { ...column, flexGrow: 1, gap: space.md, padding: space.lg, paddingTop: space.xs };

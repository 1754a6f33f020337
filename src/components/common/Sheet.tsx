/** The app's one bottom sheet. It is open for as long as it is rendered. */
import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View, type ViewProps } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../../hooks/ui/useTheme';
import { column, radius, space } from '../../theme';
import AppText from './AppText';
import IconButton from './IconButton';
import Row from './Row';

interface SheetProps {
    title: string;
    onClose(): void;
    children: ReactNode;
}

const SLIDE = { duration: 220 };

// The library's own background and handle tell screen readers that they are sliders.
const Background = ({ style }: ViewProps) => <View style={[style, useStyles().background]} />;
const Handle = () => <View style={useStyles().handle} />;

/** The modal gives it Android's Back, the Escape key, and a screen reader's whole attention. */
export default function Sheet({ title, onClose, children }: SheetProps) {
    const styles = useStyles();
    const { top, bottom } = useSafeAreaInsets();
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            onRequestClose={onClose}
            aria-label={title}
        >
            <GestureHandlerRootView style={styles.scrim}>
                <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
                <View style={styles.column}>
                    <BottomSheet
                        enablePanDownToClose
                        onClose={onClose}
                        topInset={top + space.xl}
                        animationConfigs={SLIDE}
                        backgroundComponent={Background}
                        handleComponent={Handle}
                        accessible={false}
                        accessibilityRole={null}
                        accessibilityLabel={null}
                    >
                        <BottomSheetScrollView keyboardShouldPersistTaps="always">
                            <View style={[styles.content, { paddingBottom: bottom + space.xl }]}>
                                <Row>
                                    <AppText variant="title" grow role="heading" aria-level={2}>
                                        {title}
                                    </AppText>
                                    <IconButton
                                        icon="close"
                                        label="Close"
                                        ink="secondary"
                                        onPress={onClose}
                                    />
                                </Row>
                                {children}
                            </View>
                        </BottomSheetScrollView>
                    </BottomSheet>
                </View>
            </GestureHandlerRootView>
        </Modal>
    );
}

const useStyles = themedStyles((colors) => ({
    scrim: { flex: 1, backgroundColor: colors.scrim },
    column: { ...column, flex: 1, pointerEvents: 'box-none' },
    background: {
        borderTopLeftRadius: space.xl,
        borderTopRightRadius: space.xl,
        backgroundColor: colors.card,
    },
    handle: {
        alignSelf: 'center',
        width: 40,
        height: 4,
        margin: space.sm,
        borderRadius: radius.round,
        backgroundColor: colors.line,
    },
    content: { gap: space.md, paddingHorizontal: space.lg },
}));

/** The app's one bottom sheet. It is open for as long as it is rendered. */
import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import {
    createContext,
    type PropsWithChildren,
    type ReactNode,
    use,
    useCallback,
    useEffect,
    useEffectEvent,
    useId,
    useLayoutEffect,
    useRef,
    useState,
} from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAndroidBack } from '../../hooks/ui/useAndroidBack';
import { themedStyles } from '../../hooks/ui/useTheme';
import { listSheet } from '../../stores/sheetStore';
import { radius, space } from '../../theme';
import AppText from './AppText';
import IconButton from './IconButton';
import Row from './Row';
import SheetFrame from './SheetFrame';

interface SheetProps {
    title: string;
    onClose(): void;
    children: ReactNode;
}

export const InSheet = createContext(false);

const SLIDE = { duration: 220 };

// The library's own background and handle tell screen readers that they are sliders.
const Background = ({ style }: ViewProps) => <View style={[style, useStyles().background]} />;
const Handle = () => <View style={useStyles().handle} />;

export default function Sheet({ title, onClose, children }: SheetProps) {
    const styles = useStyles();
    const { top, bottom } = useSafeAreaInsets();
    const id = useId();
    const modal = useRef<BottomSheetModal>(null);
    const [timesDraggedShut, setTimesDraggedShut] = useState(0);
    const close = useEffectEvent(onClose);
    const Frame = useCallback((props: PropsWithChildren) => <SheetFrame id={id} {...props} />, [id]);

    useAndroidBack(onClose);
    useEffect(() => listSheet({ id, title, close: () => close() }), [id, title]);
    useEffect(() => {
        // If its owner keeps it after a drag, as to ask about unsaved text, it comes back.
        if (timesDraggedShut > 0) close();
        modal.current?.present();
    }, [timesDraggedShut]);
    useLayoutEffect(() => {
        const sheet = modal.current;
        return () => sheet?.dismiss();
    }, []);

    return (
        <BottomSheetModal
            ref={modal}
            stackBehavior="push"
            onDismiss={() => setTimesDraggedShut((times) => times + 1)}
            topInset={top + space.xl}
            animationConfigs={SLIDE}
            keyboardBlurBehavior="restore"
            containerComponent={Frame}
            backgroundComponent={Background}
            handleComponent={Handle}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
        >
            {/* The library draws a sheet at the app's root, outside its screen. */}

            <NavigationContext value={use(NavigationContext)}>
                <BottomSheetScrollView keyboardShouldPersistTaps="always">
                    <View style={[styles.content, { paddingBottom: bottom + space.xl }]}>
                        <Row>
                            <AppText variant="title" grow role="heading" aria-level={2}>
                                {title}
                            </AppText>
                            <IconButton icon="close" label="Close" ink="secondary" onPress={onClose} />
                        </Row>
                        <InSheet value>{children}</InSheet>
                    </View>
                </BottomSheetScrollView>
            </NavigationContext>
        </BottomSheetModal>
    );
}

const useStyles = themedStyles((colors) => ({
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

/** Anything that can be pressed: large enough for a thumb, it shows the press, and a double tap counts once. */
import {
    type GestureResponderEvent,
    Pressable,
    type PressableProps,
    type StyleProp,
    StyleSheet,
    type ViewStyle,
} from 'react-native';
import { isSecondTap, useTapStore } from '../../stores/tapStore';
import { TOUCH_TARGET } from '../../theme';

interface TapProps extends Omit<PressableProps, 'style' | 'onPress'> {
    onPress(): unknown;
    /** It is meant to be pressed in quick succession, as a key of the number pad is. */
    repeatable?: boolean;
    style?: StyleProp<ViewStyle>;
}

export default function Tap({ style, onPress, repeatable, ...props }: TapProps) {
    const press = (event?: GestureResponderEvent) => {
        // A keyboard or a screen reader presses at no point.
        const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
        if (x && y && !repeatable) {
            if (isSecondTap({ x, y })) return;
            useTapStore.setState({ lastTap: { x, y } });
        }
        onPress();
    };
    return (
        <Pressable
            role="button"
            {...props}
            onPress={press}
            style={({ pressed }) => [
                styles.target,
                style,
                pressed && styles.pressed,
                props.disabled && styles.disabled,
            ]}
        />
    );
}

const styles = StyleSheet.create({
    target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
    pressed: { opacity: 0.7 },
    disabled: { opacity: 0.4 },
});

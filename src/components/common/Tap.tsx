/** Anything that can be pressed: large enough for a thumb, and it shows the press. */
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { TOUCH_TARGET } from '../../theme';

interface TapProps extends Omit<PressableProps, 'style' | 'onPress'> {
    onPress(): unknown;
    style?: StyleProp<ViewStyle>;
}

export default function Tap({ style, onPress, ...props }: TapProps) {
    return (
        <Pressable
            role="button"
            {...props}
            onPress={() => onPress()}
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

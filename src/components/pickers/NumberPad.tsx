/** The app's own number pad. */
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { themedStyles } from '../../hooks/ui/useTheme';
import { buzz } from '../../services/device/haptics';
import { radius, TOUCH_TARGET } from '../../theme';
import type { PadKey } from '../../utils/padEntry';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Tap from '../common/Tap';
import HardwareKeys from './HardwareKeys';

interface NumberPadProps {
    onKey(key: PadKey): void;
    enterLabel: string;
    onEnter(): void;
    onHide?: () => void;
}

const KEY_ROWS: readonly (readonly PadKey[])[] = [
    ['1', '2', '3'],
    ['4', '5', '6'],
    ['7', '8', '9'],
    ['.', '0', 'delete'],
];

const KEY_NAMES: Partial<Record<PadKey, string>> = { '.': 'Decimal point', delete: 'Backspace' };

const TALL_SCREEN = 740;

export default function NumberPad({ onKey, enterLabel, onEnter, onHide }: NumberPadProps) {
    const styles = useStyles();
    const height = useWindowDimensions().height >= TALL_SCREEN ? 50 : TOUCH_TARGET;
    const keyOf = (label: string, face: ReactNode, onPress: () => void, style: object) => (
        <Tap
            key={label}
            aria-label={label}
            style={[styles.key, style]}
            onPress={() => {
                buzz('key');
                onPress();
            }}
        >
            {face}
        </Tap>
    );
    const faceOf = (key: PadKey) =>
        key === 'delete' ? (
            <Icon name="backspace-outline" size={22} ink="text" />
        ) : (
            <AppText variant="heading" maxFontSizeMultiplier={1.3}>
                {key}
            </AppText>
        );
    const enterFace = (
        <AppText variant="strong" ink="onAccent" maxFontSizeMultiplier={1.3}>
            {enterLabel}
        </AppText>
    );

    return (
        <View role="group" aria-label="Number pad" style={styles.row}>
            <HardwareKeys onKey={onKey} onEnter={onEnter} />
            <View style={styles.digits}>
                {KEY_ROWS.map((keys) => (
                    <View key={keys[0]} style={styles.row}>
                        {keys.map((key) =>
                            keyOf(KEY_NAMES[key] ?? key, faceOf(key), () => onKey(key), { flex: 1, height }),
                        )}
                    </View>
                ))}
            </View>
            <View style={styles.side}>
                {onHide &&
                    keyOf(
                        'Hide number pad',
                        <Icon name="keyboard-close-outline" size={22} ink="text" />,
                        onHide,
                        { height },
                    )}
                {keyOf(enterLabel, enterFace, onEnter, styles.enter)}
            </View>
        </View>
    );
}

const KEY_GAP = 6;

const useStyles = themedStyles((colors) => ({
    row: { flexDirection: 'row', gap: KEY_GAP },
    digits: { flex: 3.15, gap: KEY_GAP },
    side: { flex: 1, gap: KEY_GAP },
    key: { alignItems: 'center', borderRadius: radius.tile, backgroundColor: colors.raised },
    enter: { flex: 1, backgroundColor: colors.accent },
}));

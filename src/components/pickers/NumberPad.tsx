/** The app's own number pad. */
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { themedStyles } from '../../hooks/ui/useTheme';
import { buzz } from '../../services/device/haptics';
import { radius, TOUCH_TARGET } from '../../theme';
import { type EntryKind, type PadKey, takesDecimals } from '../../utils/padEntry';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Tap from '../common/Tap';
import HardwareKeys from './HardwareKeys';

interface NumberPadProps {
    kind: EntryKind;
    onKey(key: PadKey): void;
    enterLabel: 'Next' | 'Done';
    onEnter(): void;
    onHide?: () => void;
}

/** Where a decimal point is no use, its key gives the two zeros that most distances and times end in. */
const keyRowsOf = (kind: EntryKind): PadKey[][] => [
    ['1', '2', '3'],
    ['4', '5', '6'],
    ['7', '8', '9'],
    [takesDecimals(kind) ? '.' : '00', '0', 'delete'],
];

const KEY_NAMES: Partial<Record<PadKey, string>> = { '.': 'Decimal point', delete: 'Backspace' };

const TALL_SCREEN = 740;

export default function NumberPad({ kind, onKey, enterLabel, onEnter, onHide }: NumberPadProps) {
    const styles = useStyles();
    const height = useWindowDimensions().height >= TALL_SCREEN ? 50 : TOUCH_TARGET;
    const keyOf = (
        label: string,
        face: ReactNode,
        onPress: () => void,
        style: object,
        repeatable = false,
    ) => (
        <Tap
            key={label}
            aria-label={label}
            repeatable={repeatable}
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
                {keyRowsOf(kind).map((keys) => (
                    <View key={keys[0]} style={styles.row}>
                        {keys.map((key) =>
                            keyOf(
                                KEY_NAMES[key] ?? key,
                                faceOf(key),
                                () => onKey(key),
                                { flex: 1, height },
                                true,
                            ),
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
                {keyOf(enterLabel, enterFace, onEnter, styles.enter, enterLabel === 'Next')}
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

/** A small round label. With `onPress`, its target is thumb-sized though it looks smaller. */
import { themedStyles } from '../../hooks/ui/useTheme';
import { type Ink, space, TOUCH_TARGET } from '../../theme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import Row from './Row';
import Tap from './Tap';

interface ChipProps {
    label: string;
    /** What the label is of, for a screen reader: "Pool". */
    name?: string;
    icon?: IconName;
    ink?: Ink;
    iconInk?: Ink;
    /** Shows that it opens a list. */
    opens?: boolean;
    /** For a chip that is switched on and off, as a filter is. */
    selected?: boolean;
    onPress?: () => unknown;
}

const HEIGHT = 34;

export default function Chip({
    label,
    name,
    icon,
    selected,
    ink = selected ? 'onAccent' : 'text',
    iconInk = ink,
    opens,
    onPress,
}: ChipProps) {
    const styles = useStyles();
    const chip = (
        <Row gap="xs" style={[styles.chip, selected && styles.selected]}>
            {icon && <Icon name={icon} size={16} ink={iconInk} />}
            <AppText variant="label" ink={ink} style={styles.label}>
                {label}
            </AppText>
            {opens && <Icon name="chevron-down" size={16} ink={ink} />}
        </Row>
    );
    if (!onPress) return chip;
    return (
        <Tap
            onPress={onPress}
            aria-pressed={selected}
            accessibilityState={{ selected }}
            aria-label={name ? `${name}: ${label}` : label}
            style={styles.target}
        >
            {chip}
        </Tap>
    );
}

const useStyles = themedStyles((colors) => ({
    chip: {
        minHeight: HEIGHT,
        maxWidth: '100%',
        paddingHorizontal: space.md,
        borderRadius: HEIGHT / 2,
        backgroundColor: colors.raised,
    },
    selected: { backgroundColor: colors.accent },
    label: { fontSize: 12 },
    target: { maxWidth: '100%', marginVertical: (HEIGHT - TOUCH_TARGET) / 2 },
}));

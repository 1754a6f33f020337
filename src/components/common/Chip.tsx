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
    onPress?: () => unknown;
}

const HEIGHT = 34;

export default function Chip({ label, name, icon, ink = 'text', iconInk = ink, opens, onPress }: ChipProps) {
    const styles = useStyles();
    const chip = (
        <Row gap="xs" style={styles.chip}>
            {icon && <Icon name={icon} size={16} ink={iconInk} />}
            <AppText variant="label" ink={ink} style={styles.label}>
                {label}
            </AppText>
            {opens && <Icon name="chevron-down" size={16} ink={ink} />}
        </Row>
    );
    if (!onPress) return chip;
    return (
        <Tap onPress={onPress} aria-label={name ? `${name}: ${label}` : label} style={styles.target}>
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
    label: { fontSize: 12 },
    target: { maxWidth: '100%', marginVertical: (HEIGHT - TOUCH_TARGET) / 2 },
}));
